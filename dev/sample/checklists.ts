import { randomUUID } from "node:crypto";

import { CHECKLISTS } from "@/content/checklists/lists";
import { updateAccount } from "@/contract/account";
import { addDays, japanDate } from "@/contract/japanTime";
import { changeRecords } from "@/contract/records";
import { changeTicks } from "@/contract/ticks";

import type { SampleMembers } from "./members";
import { createRecordChange } from "./records";

const DONE_STEP_COUNT = 11;
/** Leaves 10 days for the consulate's registration, so that Home shows a deadline. */
const DAYS_SINCE_MOVE_IN = 80;

export async function loadSampleChecklist({ members }: { members: SampleMembers }): Promise<void> {
  const ticks = CHECKLISTS.working_holiday.steps
    .slice(0, DONE_STEP_COUNT)
    .map(({ id }) => ({ item_id: id, done: true, edit: { id: randomUUID(), count: 1 } }));
  const moveInDate = addDays(japanDate(Date.now()), -DAYS_SINCE_MOVE_IN);
  const settings = createRecordChange("checklist_settings", "default", {
    ward_id: "naniwa",
    move_in: moveInDate,
    card_expiry: addDays(moveInDate, 365),
  });
  await members.mina.call(updateAccount, { body: { profile_type: "working_holiday" } });
  await members.mina.call(changeTicks, { body: { changes: ticks } });
  await members.mina.call(changeRecords, { body: { changes: [settings] } });
}
