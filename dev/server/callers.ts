import type { InjectOptions, LightMyRequestResponse } from "fastify";

import { type Account, getAccount, updateAccount } from "@/contract/account";
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  type InputPart,
} from "@/contract/endpoint";
import type { Context } from "@/server/context";
import { findOrCreateUser, makeModerator } from "@/server/features/accounts/users";
import { openSession } from "@/server/infrastructure/identity/sessions";

/** Calls the server's routes in process, as sample data and tests do. */
export interface Caller {
  /** The reply's body. A refusal is thrown, with its `status`, `code` and `fields`. */
  call<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): Promise<EndpointReply<E>>;
  /** Any request, with this caller's token. */
  inject(options: InjectOptions): Promise<LightMyRequestResponse>;
}

export type MemberCaller = Caller & Account & { token: string };

export interface Persona {
  email: string;
  nickname?: string;
  moderator?: boolean;
}

export function createCaller({ app }: Context, token?: string): Caller {
  const authorization = token && { authorization: `Bearer ${token}` };
  const inject: Caller["inject"] = (options) =>
    app.inject({ ...options, headers: { ...authorization, ...options.headers } });
  return {
    inject,
    async call(endpoint, input) {
      const { params, query, body } = (input ?? {}) as Record<InputPart, Record<string, string>>;
      const { method } = endpoint;
      const response = await inject({ method, url: buildPath(endpoint, params), query, body });
      const reply = response.body ? response.json() : undefined;
      if (response.statusCode < 400) return reply;
      const { code, fields } = reply;
      const refusal = new Error(`${method} ${endpoint.url}: ${response.body}`);
      throw Object.assign(refusal, { status: response.statusCode, code, fields });
    },
  };
}

/** Opens a session without the mail round, creating the account if it is new. */
export async function signInAs(context: Context, persona: Persona): Promise<MemberCaller> {
  const { db, clock } = context;
  const { email, nickname, moderator } = persona;
  const user = await findOrCreateUser(db, email, clock.now());
  if (moderator) await makeModerator(db, email);
  const token = await openSession(db, user.id, clock.now());
  const caller = createCaller(context, token);
  if (nickname) await caller.call(updateAccount, { body: { nickname } });
  return { ...caller, ...(await caller.call(getAccount)), token };
}
