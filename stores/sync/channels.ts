import { tickChannel } from "@/stores/checklists/tickChannel";
import { studyChannel } from "@/stores/learn/studySync";
import { planAndRecordChannel } from "@/stores/planner/planChannel";

import type { SyncChannel } from "./channel";

export const SYNC_CHANNELS: SyncChannel[] = [studyChannel, tickChannel, planAndRecordChannel];
