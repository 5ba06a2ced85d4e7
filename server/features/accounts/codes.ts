import { and, eq, gt, lt, lte, not, sql } from "drizzle-orm";
import { hash, randomInt } from "node:crypto";

import { CODE_DIGITS, CODE_MINUTES, LONG_CODE_DIGITS } from "@/contract/account";
import { MINUTE_MS } from "@/contract/japanTime";
import type { Context } from "@/server/context";
import { digest } from "@/server/infrastructure/digest";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { LONG_CODE_INTERVAL_MINUTES } from "@/server/infrastructure/limits/limits";

import { signInCodes } from "./tables";

const MAX_ATTEMPTS = 5;
/** The last request that relies on a long code still has `CODE_MINUTES` to enter it. */
const LONG_CODE_MINUTES = LONG_CODE_INTERVAL_MINUTES + CODE_MINUTES;

/** A code is valid only for the purpose that its mail names. */
export type CodePurpose = "signIn" | "deletion";

function generateDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join("");
}

/**
 * Stores and returns a code for `requestId` alone. The id salts the code's hash and is itself stored
 * only as a hash, so a copy of the database is not enough to brute-force the code.
 */
export async function createShortCode(
  { db, clock }: Context,
  purpose: CodePurpose,
  email: string,
  requestId: string,
): Promise<string> {
  const code = generateDigits(CODE_DIGITS);
  await db.insert(signInCodes).values({
    request_hash: digest(purpose, requestId),
    code_hash: digest(requestId, code),
    email,
    expires_at: new Date(clock.now().getTime() + CODE_MINUTES * MINUTE_MS),
  });
  return code;
}

/** A version 8 UUID derived from `email`, so that a long code works whoever requested it. */
export function getLongCodeRequestId(email: string): string {
  return hash("sha256", email).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** Stores and returns a code for every request of `email`. Its row is keyed by the code itself. */
export async function createLongCode(
  { db, clock }: Context,
  purpose: CodePurpose,
  email: string,
): Promise<string> {
  const code = generateDigits(LONG_CODE_DIGITS);
  const codeHash = digest(purpose, getLongCodeRequestId(email), code);
  await db.insert(signInCodes).values({
    request_hash: codeHash,
    code_hash: codeHash,
    email,
    expires_at: new Date(clock.now().getTime() + LONG_CODE_MINUTES * MINUTE_MS),
  });
  return code;
}

async function redeemLongCode(
  { db, clock, limits }: Context,
  purpose: CodePurpose,
  requestId: string,
  code: string,
): Promise<string> {
  const [used] = await db
    .delete(signInCodes)
    .where(eq(signInCodes.request_hash, digest(purpose, requestId, code)))
    .returning();
  if (!used) throw new ApiError("wrong_code");
  if (used.expires_at <= clock.now()) throw new ApiError("code_expired");
  // The next request must mail a new code instead of relying on this one.
  await limits.resetQuota("longCodesForEmail", purpose, used.email);
  return used.email;
}

async function redeemShortCode(
  { db, clock }: Context,
  purpose: CodePurpose,
  requestId: string,
  code: string,
): Promise<string> {
  const isUsable = and(
    eq(signInCodes.request_hash, digest(purpose, requestId)),
    lt(signInCodes.tries, MAX_ATTEMPTS),
    gt(signInCodes.expires_at, clock.now()),
  );
  const isMatch = eq(signInCodes.code_hash, digest(requestId, code));
  const codeDeletion = db
    .delete(signInCodes)
    .where(and(isUsable, isMatch))
    .returning({ email: signInCodes.email });
  const triesUpdate = db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(isUsable, not(isMatch)))
    .returning({ tries: signInCodes.tries });

  // One statement compares and counts, so that concurrent requests share `MAX_ATTEMPTS`.
  const match = db.$with("match").as(codeDeletion);
  const mismatch = db.$with("mismatch").as(triesUpdate);
  const [outcome] = await db
    .with(match, mismatch)
    .select({ email: match.email })
    .from(match)
    .fullJoin(mismatch, sql`true`);
  if (!outcome) throw new ApiError("code_expired");
  if (!outcome.email) throw new ApiError("wrong_code");
  return outcome.email;
}

/** Consumes `code` and returns its e-mail address. Throws wrong_code or code_expired. */
export function redeemCode(
  context: Context,
  purpose: CodePurpose,
  requestId: string,
  code: string,
): Promise<string> {
  const redeem = code.length === LONG_CODE_DIGITS ? redeemLongCode : redeemShortCode;
  return redeem(context, purpose, requestId, code);
}

export async function deleteExpiredCodes({ db, clock }: Context): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expires_at, clock.now()));
}
