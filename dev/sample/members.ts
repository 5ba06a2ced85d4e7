import { type MemberCaller, type Persona, signInAs } from "@/dev/server/callers";
import type { Context } from "@/server/context";

export const SAMPLE_MEMBERS = {
  mina: { email: "mina@example.com", nickname: "워홀3개월" },
  junho: { email: "junho@example.com", nickname: "난바주민" },
  hana: { email: "hana@example.com", nickname: "유학생하나" },
  seojun: { email: "seojun@example.com", nickname: "우메다직장인" },
  yuna: { email: "yuna@example.com", nickname: "타코야끼러버" },
  jiwon: { email: "jiwon@example.com", nickname: "덴노지맘" },
  taeyang: { email: "taeyang@example.com", nickname: "오사카10년차" },
  sora: { email: "sora@example.com", nickname: "쓰루하시소라" },
  moderator: { email: "moderator@example.com", nickname: "동네지킴이", moderator: true },
} satisfies Record<string, Persona>;

export const SUSPENDED_MEMBER: Persona = { email: "suspended@example.com", nickname: "빠른환전" };

export type SampleMembers = Record<keyof typeof SAMPLE_MEMBERS, MemberCaller>;

export async function signInSampleMembers(context: Context): Promise<SampleMembers> {
  const entries = Object.entries(SAMPLE_MEMBERS).map(async ([name, persona]) => [
    name,
    await signInAs(context, persona),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
