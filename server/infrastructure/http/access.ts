import type { FastifyInstance } from "fastify";

import type { Access } from "@/contract/endpoint";
import type { Database } from "@/server/infrastructure/database/connection";
import { isDeletedToken } from "@/server/infrastructure/identity/deletedTokens";
import type { Member, MemberFinder } from "@/server/infrastructure/identity/sessions";

import { ApiError } from "./apiError";

declare module "fastify" {
  interface FastifyRequest {
    member: Member | null;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}

export function isModerator(member: Member | null): boolean {
  return member?.role === "moderator" && !member.suspended_at;
}

function checkAccess(access: Access, member: Member | null): void {
  if (access === "anyone") return;
  if (!member) throw new ApiError("sign_in_required");
  if (access === "publisher" && member.suspended_at) throw new ApiError("suspended");
  if (access === "moderator" && !isModerator(member)) throw new ApiError("forbidden");
}

/** Requires sign-in on every route that doesn't say otherwise, before its body is read. */
export function enforceAccess(app: FastifyInstance, db: Database, findMember: MemberFinder): void {
  app.decorateRequest("member", null);
  app.addHook("preParsing", async (request) => {
    if (request.is404) return;
    const { authorization } = request.headers;
    if (authorization) {
      const token = authorization.replace(/^Bearer /i, "");
      request.member = await findMember(token);
      // Also on public routes, so that the app learns at once that its session has ended.
      if (!request.member) {
        // Without the queue, a flood of invalid tokens would occupy the database pool.
        await app.acquireCallerSlot(request);
        const reason = (await isDeletedToken(db, token)) ? "account_deleted" : undefined;
        throw new ApiError("sign_in_required", { reason });
      }
    }
    checkAccess(request.routeOptions.config.access ?? "member", request.member);
  });
}
