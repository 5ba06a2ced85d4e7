import type { ErrorCode, ErrorReply } from "@/contract/errors";
import { HOUR_MS, MINUTE_MS } from "@/contract/japanTime";
import { MAX_KEYWORDS } from "@/contract/keywords";

export type FailureCode = ErrorCode | "offline" | "timeout" | "update_required";

export const SUSPENDED_MESSAGE =
  "이용이 정지된 동안에는 글쓰기, 채팅, 신고, 닉네임 변경을 할 수 없어요";
export const CHAT_CLOSED_MESSAGE = "이 회원과는 채팅할 수 없어요";

const FAILURE_MESSAGES: Record<FailureCode, string> = {
  offline: "오프라인 상태예요. 다시 시도해 주세요",
  timeout: "응답이 늦어지고 있어요. 다시 시도해 주세요",
  update_required: "앱을 업데이트하면 이용할 수 있어요",
  invalid_input: "입력한 내용을 확인해 주세요",
  wrong_code: "코드가 맞지 않아요. 메일을 다시 확인해 주세요",
  code_expired: "이제 쓸 수 없는 코드예요. 새 코드를 받아 주세요",
  unreadable_photo: "읽을 수 없는 사진이에요. 지우고 다른 사진을 골라 주세요",
  pin_required: "주소로 위치를 찾지 못했어요. 위치를 직접 정해 주세요",
  sign_in_required: "로그인이 필요해요",
  forbidden: "권한이 없어요",
  suspended: SUSPENDED_MESSAGE,
  email_on_hold: "이용 정지 중에 탈퇴한 이메일이에요. 탈퇴하고 30일 뒤에 다시 가입할 수 있어요",
  blocked: "이 회원의 글에는 댓글, 채팅, 참여를 할 수 없어요",
  chat_closed: CHAT_CLOSED_MESSAGE,
  not_found: "삭제됐거나 볼 수 없는 내용이에요",
  id_taken: "저장하지 못했어요. 새로 작성해 주세요",
  wrong_state: "그사이 상태가 바뀌었어요. 새로 고친 뒤 확인해 주세요",
  nickname_taken: "이미 누군가 쓰고 있는 닉네임이에요",
  too_many_keywords: `키워드는 ${MAX_KEYWORDS}개까지예요. 하나를 지운 뒤 추가해 주세요`,
  body_too_large: "내용이 너무 커서 보낼 수 없어요",
  photo_too_large: "사진이 너무 커요. 지우고 더 작은 사진을 골라 주세요",
  rate_limited: "짧은 시간에 너무 많이 요청했어요. 나중에 다시 시도해 주세요",
  internal: "문제가 생겼어요. 잠시 뒤에 다시 시도해 주세요",
  unavailable: "지금은 이용할 수 없어요. 잠시 뒤에 다시 시도해 주세요",
  mail_unavailable: "메일을 보내지 못했어요. 주소를 확인하고 다시 시도해 주세요",
};

/** A call that the server refused or that never got its answer. */
export class ApiFailure extends Error {
  readonly code: FailureCode;
  /** What is wrong with each field, in Korean. */
  readonly fields: Record<string, string>;
  readonly reason: ErrorReply["reason"];
  /** How long the server asked the app to wait, or 0. */
  readonly retryAfterMs: number;

  constructor(
    code: FailureCode,
    fields: Record<string, string> = {},
    reason?: ErrorReply["reason"],
    retryAfterMs = 0,
  ) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiFailure ? error.code : "internal";
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiFailure ? error.retryAfterMs : 0;
}

function formatDelay(delayMs: number): string {
  return delayMs > HOUR_MS
    ? `${Math.ceil(delayMs / HOUR_MS)}시간`
    : `${Math.ceil(delayMs / MINUTE_MS)}분`;
}

/** What to tell the user. */
export function getFailureMessage(error: unknown): string {
  const retryAfterMs = getRetryAfterMs(error);
  if (getFailureCode(error) === "rate_limited" && retryAfterMs > 0)
    return `짧은 시간에 너무 많이 요청했어요. ${formatDelay(retryAfterMs)} 뒤에 다시 시도해 주세요`;
  const [fieldMessage] = error instanceof ApiFailure ? Object.values(error.fields) : [];
  return fieldMessage ?? FAILURE_MESSAGES[getFailureCode(error)];
}
