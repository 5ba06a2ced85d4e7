import { addKeyword } from "@/contract/keywords";
import { listNotices } from "@/contract/notices";
import { setPushToken } from "@/contract/push";
import type { MemberCaller } from "@/dev/server/callers";

import type { TestServer } from "./server";

/** Creates a member with alerts for `keywords`. The member's id is also their push token. */
export async function createSubscriber(server: TestServer, ...keywords: string[]) {
  const member = await server.newMember();
  await member.call(setPushToken, { body: { token: member.id, platform: "ios" } });
  for (const keyword of keywords) await member.call(addKeyword, { body: { keyword } });
  return member;
}

/** Runs the due jobs, then returns every push sent to `token`. */
export async function collectPushes(server: TestServer, token: string) {
  await server.jobs.runDue();
  return server.pushSender.listPushes(token);
}

export async function listInbox(member: MemberCaller) {
  return (await member.call(listNotices)).items;
}
