import formbody from "@fastify/formbody";
import type { RouteShorthandOptions } from "fastify";
import { z } from "zod";

import { deleteAccount, requestCode, startSession } from "@/contract/account";
import type { ErrorCode } from "@/contract/errors";
import type { Context } from "@/server/context";
import { mailCode } from "@/server/features/accounts/codeMail";
import { deleteUserByCode } from "@/server/features/deletion/deleteByCode";
import { prepareErrorReply } from "@/server/infrastructure/http/errorHandler";
import { NON_API_ROUTE_OPTIONS } from "@/server/infrastructure/http/openApi";
import { getClientNetwork } from "@/server/infrastructure/limits/network";

import type { PageName, PageSender } from "./templates";

const emailForm = requestCode.body;
const codeForm = startSession.body.extend({
  ...deleteAccount.query.shape,
  // These two are only displayed again after an error.
  email: z.string().max(254).optional(),
  code_digits: z.coerce.number().optional(),
});

/** The submitted values that a form displays again after an error. */
const retainedValues = z
  .object({
    email: z.string(),
    request_id: z.string(),
    code_digits: z.coerce.number(),
    // A boolean if the error was thrown after validation.
    delete_content: z.union([z.stringbool(), z.boolean()]),
  })
  .partial()
  .catch({});

const DEFAULT_ERROR_MESSAGE = "요청을 처리하지 못했어요. 잠시 후 다시 시도해 주세요";
const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  wrong_code: "코드가 맞지 않아요. 메일을 다시 확인해 주세요",
  code_expired: "이 코드는 이제 쓸 수 없어요. 코드를 다시 받아 주세요",
  rate_limited: "코드를 너무 많이 요청했어요. 나중에 다시 시도해 주세요",
  mail_unavailable: "메일을 보내지 못했어요. 잠시 후 다시 시도해 주세요",
};

/** Account deletion without the app: plain HTML forms, authenticated by an e-mail code. */
export async function registerDeletionForms(context: Context, sendPage: PageSender): Promise<void> {
  const { app } = context;
  await app.register(formbody);

  /** Validates the request with `body`, and responds to an error with `formPage` and a message. */
  function createFormOptions(formPage: PageName, body: z.ZodType): RouteShorthandOptions {
    return {
      ...NON_API_ROUTE_OPTIONS,
      schema: { hide: true, body },
      errorHandler(cause, request, reply) {
        const { code, fields } = prepareErrorReply(cause, reply);
        const error =
          fields?.email ?? fields?.code ?? ERROR_MESSAGES[code] ?? DEFAULT_ERROR_MESSAGE;
        const page = code === "code_expired" ? "deletionEmail" : formPage;
        sendPage(reply, page, { ...retainedValues.parse(request.body), error });
      },
    };
  }

  app.post<{ Body: z.output<typeof emailForm> }>(
    "/delete-account",
    {
      ...createFormOptions("deletionEmail", emailForm),
      config: { ...NON_API_ROUTE_OPTIONS.config, upstream: "smtp" },
    },
    async ({ body: { email }, ip }, reply) => {
      const codeRequest = await mailCode(context, "deletion", email, getClientNetwork(ip));
      return sendPage(reply, "deletionCode", { email, ...codeRequest });
    },
  );

  app.post<{ Body: z.output<typeof codeForm> }>(
    "/confirm-deletion",
    createFormOptions("deletionCode", codeForm),
    async ({ body }, reply) => {
      const wasDeleted = await deleteUserByCode(context, body);
      return sendPage(reply, "deletionResult", { wasDeleted });
    },
  );
}
