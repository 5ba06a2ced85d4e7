import type { Context } from "@/server/context";
import { redeemCode } from "@/server/features/accounts/codes";
import { findUserByEmail } from "@/server/features/accounts/users";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { isDeletedToken, recordDeletedToken } from "@/server/infrastructure/identity/deletedTokens";

import { deleteUser, recordDeletion } from "./deleteUser";

interface DeletionRequest {
  request_id: string;
  code: string;
  delete_content: boolean;
}

function returnApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  throw error;
}

/**
 * Deletes the account that `code` was mailed to, and returns whether there was one. A repeated
 * request waits for the first on the code's row, then finds its token and also returns true.
 */
export async function deleteUserByCode(
  context: Context,
  { request_id, code, delete_content }: DeletionRequest,
): Promise<boolean> {
  const token = `${request_id}:${code}`;
  const result = await context.db.transaction(async (db) => {
    // A refusal must not roll back the count of tries.
    const email = await redeemCode({ ...context, db }, "deletion", request_id, code).catch(
      returnApiError,
    );
    if (email instanceof ApiError) return email;
    const user = await findUserByEmail(db, email);
    if (!user) return undefined;
    await recordDeletedToken(db, token, context.clock.now());
    return deleteUser({ ...context, db }, { userId: user.id, deleteContent: delete_content });
  });
  if (!result) return false;
  if (!(result instanceof ApiError)) {
    await recordDeletion(context, result);
    return true;
  }
  if (await isDeletedToken(context.db, token)) return true;
  throw result;
}
