import { API_ERRORS, type ErrorCode, type ErrorReply } from "@/contract/errors";

/** Thrown anywhere in a request to answer with one of the API's error codes. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: ErrorReply["fields"];

  constructor(code: ErrorCode, details: ErrorOptions & Pick<ErrorReply, "fields"> = {}) {
    const [status, message] = API_ERRORS[code];
    super(message, details);
    this.code = code;
    this.status = status;
    this.fields = details.fields;
  }
}
