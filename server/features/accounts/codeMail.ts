import { randomUUID } from "node:crypto";

import { CODE_DIGITS, CODE_MINUTES, LONG_CODE_DIGITS, type requestCode } from "@/contract/account";
import type { EndpointReply } from "@/contract/endpoint";
import type { Context } from "@/server/context";
import { ApiError } from "@/server/infrastructure/http/apiError";
import type { Limits, QuotaName } from "@/server/infrastructure/limits/limits";

import { type CodePurpose, createLongCode, createShortCode, getLongCodeRequestId } from "./codes";
import { findUserByEmail } from "./users";

const MAIL_SUBJECTS: Record<CodePurpose, string> = {
  signIn: "마이도 인증 코드",
  deletion: "마이도 계정 삭제 인증 코드",
};

type CodeReply = EndpointReply<typeof requestCode>;
type Quota = [name: QuotaName, ...keyParts: string[]];

function groupDigits(code: string): string {
  return code.replace(/\d{4}(?=\d)/g, "$& ");
}

function isQuotaError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "rate_limited";
}

/** Returns false if one of `quotas` is used up. Only a successful `sendMail` counts toward them. */
async function sendWithinQuotas(
  limits: Limits,
  quotas: Quota[],
  sendMail: () => Promise<void>,
): Promise<boolean> {
  const consumedQuotas: Quota[] = [];
  try {
    for (const quota of quotas) {
      await limits.consumeQuota(...quota);
      consumedQuotas.push(quota);
    }
    await sendMail();
    return true;
  } catch (error) {
    for (const quota of consumedQuotas) await limits.refundQuota(...quota);
    if (isQuotaError(error)) return false;
    throw error;
  }
}

async function sendCode(
  { mailer }: Context,
  purpose: CodePurpose,
  email: string,
  code: string,
): Promise<void> {
  const subject = MAIL_SUBJECTS[purpose];
  const text = [
    `${subject}: ${code}`,
    `${CODE_MINUTES}분 안에 입력해 주세요. 이 코드는 누구에게도 알려 주지 마세요.`,
    "요청한 적이 없다면 이 메일은 무시해도 괜찮아요.",
  ].join("\n\n");
  await mailer.send({ to: email, subject, text }).catch((cause: unknown) => {
    throw new ApiError("mail_unavailable", { cause });
  });
}

/** Returns false, without a mail, if a recent long code is still valid. */
function mailLongCode(context: Context, purpose: CodePurpose, email: string): Promise<boolean> {
  return sendWithinQuotas(context.limits, [["longCodesForEmail", purpose, email]], async () =>
    sendCode(context, purpose, email, groupDigits(await createLongCode(context, purpose, email))),
  );
}

function createLongCodeReply(email: string): CodeReply {
  return { request_id: getLongCodeRequestId(email), code_digits: LONG_CODE_DIGITS };
}

/**
 * Mails a code to `email`. Anyone can use up an address's quotas of short codes, so a request beyond
 * them is not refused: it gets a long code, or relies on the one that was just mailed. Throws
 * rate_limited if the quota of `network` is used up.
 */
export async function mailCode(
  context: Context,
  purpose: CodePurpose,
  email: string,
  network: string,
): Promise<CodeReply> {
  const { limits } = context;
  let wasMailed = false;

  await limits.consumeQuota("codesFromNetwork", network);
  try {
    const requestId = randomUUID();
    const shortCodeQuotas: Quota[] = [
      ["codesForEmailFromNetwork", email, network],
      ["codesForEmail", email],
    ];
    wasMailed = await sendWithinQuotas(limits, shortCodeQuotas, async () =>
      sendCode(context, purpose, email, await createShortCode(context, purpose, email, requestId)),
    );
    if (wasMailed) return { request_id: requestId, code_digits: CODE_DIGITS };

    wasMailed = await mailLongCode(context, purpose, email);
    return createLongCodeReply(email);
  } finally {
    if (!wasMailed) await limits.refundQuota("codesFromNetwork", network);
  }
}

/** Like `mailCode`, but an existing member gets a long code when the quota of `network` is used up. */
export async function mailSignInCode(
  context: Context,
  email: string,
  network: string,
): Promise<CodeReply> {
  try {
    return await mailCode(context, "signIn", email, network);
  } catch (error) {
    if (!isQuotaError(error)) throw error;
  }
  if (await findUserByEmail(context.db, email)) {
    // Not awaited: SMTP's latency or failure would reveal that `email` has an account.
    mailLongCode(context, "signIn", email).catch((error: unknown) =>
      context.app.log.error({ err: error }, "members-only code mail failed"),
    );
  }
  return { ...createLongCodeReply(email), members_only: true };
}
