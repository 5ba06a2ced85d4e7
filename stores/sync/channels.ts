import { studyChannel } from "@/stores/learn/studySync";

import type { SyncChannel } from "./channel";
import { recordChannel } from "./recordChannel";
import { planChannel } from "@/stores/planner/planChannel";
import { tickChannel } from "@/stores/checklists/tickChannel";

/** Records precede plans, since the days of a trip that has not arrived yet look like separate plans. */
export const SYNC_CHANNELS: SyncChannel[] = [studyChannel, recordChannel, planChannel, tickChannel];
