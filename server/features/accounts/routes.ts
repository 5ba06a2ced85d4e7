import { eq } from "drizzle-orm";

import {
  endSession,
  getAccount,
  requestCode,
  startSession,
  updateAccount,
} from "@/contract/account";
import type { Context } from "@/server/context";
import { isConstraintViolation } from "@/server/infrastructure/database/errors";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { deleteIdleSessions, openSession } from "@/server/infrastructure/identity/sessions";
import { sessions, UNIQUE_NICKNAME, users } from "@/server/infrastructure/identity/tables";
import { SESSION_ENDED } from "@/server/infrastructure/identity/topics";
import { getClientNetwork } from "@/server/infrastructure/limits/network";
import { addCheckpoint } from "@/server/services/restore/checkpointFiles";

import { mailSignInCode } from "./codeMail";
import { deleteExpiredCodes, redeemCode } from "./codes";
import { findOrCreateUser, nicknameColumns } from "./users";

export function registerAccountRoutes(context: Context): void {
  const { route, db, clock, jobs } = context;

  route(
    requestCode,
    ({ body, request }) => mailSignInCode(context, body.email, getClientNetwork(request.ip)),
    { config: { upstream: "smtp" } },
  );

  route(startSession, async ({ body }) => {
    const email = await redeemCode(context, "signIn", body.request_id, body.code);
    const user = await findOrCreateUser(db, email, clock.now());
    return { token: await openSession(db, user.id, clock.now()), user };
  });

  route(endSession, async ({ member }) => {
    await db.delete(sessions).where(eq(sessions.id, member.session_id));
    await publishEvent(db, SESSION_ENDED, { userId: member.id, sessionId: member.session_id });
    await addCheckpoint(context);
  });

  route(getAccount, ({ member }) => member);

  route(updateAccount, async ({ member, body: { nickname, profile_type } }) => {
    if (nickname === undefined && profile_type === undefined) return member;
    // A nickname is public text, so changing it counts as publishing.
    if (nickname && member.suspended_at) throw new ApiError("suspended");
    const nicknameFields = nickname && { ...nicknameColumns(nickname), nickname_chosen: true };
    const [user] = await db
      .update(users)
      .set({ ...nicknameFields, profile_type })
      .where(eq(users.id, member.id))
      .returning()
      .catch((error: unknown) => {
        throw isConstraintViolation(error, UNIQUE_NICKNAME)
          ? new ApiError("nickname_taken")
          : error;
      });
    // A concurrent request deleted the account.
    if (!user) throw new ApiError("sign_in_required");
    return user;
  });

  jobs.schedule("sweep_sign_ins", "*/10 * * * *", async () => {
    await deleteExpiredCodes(context);
    await deleteIdleSessions(db, clock.now());
  });
}
