import { addKeyword } from "@/contract/keywords";

import type { SampleMembers } from "./members";

export async function loadSampleKeywords({ members }: { members: SampleMembers }): Promise<void> {
  for (const keyword of ["나눔", "자전거", "냉장고"]) {
    await members.mina.call(addKeyword, { body: { keyword } });
  }
}
