import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
import { randomInt, randomUUID } from "node:crypto";

import { CODE_DIGITS, CODE_MINUTES } from "@/contract/account";
import { MINUTE_MS } from "@/contract/japanTime";
import type { Context } from "@/server/context";
import { digest } from "@/server/infrastructure/digest";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { signInCodes } from "./tables";

const MAX_ATTEMPTS = 5;
const MAIL_SUBJECTS = { signIn: "마이도 인증 코드", deletion: "마이도 계정 삭제 인증 코드" };

/** A code is valid only for the purpose that its mail names. */
type CodePurpose = keyof typeof MAIL_SUBJECTS;

/**
 * Mails a code to `email` and returns the request id. The id salts the code's hash and is itself
 * stored only as a hash, so a copy of the database is not enough to brute-force the code.
 */
export async function mailCode(
  { db, clock, mailer, limits }: Context,
  purpose: CodePurpose,
  email: string,
  network: string,
): Promise<string> {
  await limits.consumeQuota("codesFromNetwork", network);
  await limits.consumeQuota("codesForEmailFromNetwork", email, network);
  await limits.consumeQuota("codesForEmail", email);

  const requestId = randomUUID();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  await db.insert(signInCodes).values({
    request_hash: digest(purpose, requestId),
    code_hash: digest(requestId, code),
    email,
    expires_at: new Date(clock.now().getTime() + CODE_MINUTES * MINUTE_MS),
  });

  const subject = MAIL_SUBJECTS[purpose];
  const text = [
    `${subject}: ${code}`,
    `${CODE_MINUTES}분 안에 입력해 주세요. 이 코드는 누구에게도 알려 주지 마세요.`,
    "요청한 적이 없다면 이 메일은 무시해도 괜찮아요.",
  ].join("\n\n");
  await mailer.send({ to: email, subject, text }).catch(async (cause: unknown) => {
    // Retries during an SMTP outage must not lock `email` out after it.
    await limits.refundQuota("codesForEmailFromNetwork", email, network);
    await limits.refundQuota("codesForEmail", email);
    throw new ApiError("mail_unavailable", { cause });
  });
  return requestId;
}

/** Consumes `code` and returns its e-mail address. Throws wrong_code or code_expired. */
export async function redeemCode(
  { db, clock }: Context,
  purpose: CodePurpose,
  requestId: string,
  code: string,
): Promise<string> {
  const isRequest = eq(signInCodes.request_hash, digest(purpose, requestId));
  // `tries` is incremented before the comparison, so that concurrent requests share `MAX_ATTEMPTS`.
  const [request] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(isRequest, lt(signInCodes.tries, MAX_ATTEMPTS), gt(signInCodes.expires_at, clock.now())),
    )
    .returning();
  if (!request) throw new ApiError("code_expired");
  if (request.code_hash !== digest(requestId, code)) throw new ApiError("wrong_code");

  const [used] = await db.delete(signInCodes).where(isRequest).returning();
  if (!used) throw new ApiError("code_expired");
  return used.email;
}

export async function deleteExpiredCodes({ db, clock }: Context): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expires_at, clock.now()));
}
