import { tickChannel } from "@/stores/checklists/tickChannel";
import { studyChannel } from "@/stores/learn/studySync";
import { planChannel } from "@/stores/planner/planChannel";

import type { SyncChannel } from "./channel";
import { recordChannel } from "./recordChannel";

export const SYNC_GROUPS: SyncChannel[][] = [
  [studyChannel],
  [tickChannel],
  // A trip is a record and its days are plans. In this order, a deleted trip outlasts its days.
  [planChannel, recordChannel],
];
