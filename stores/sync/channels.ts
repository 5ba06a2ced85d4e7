import { studyChannel } from "@/stores/learn/studySync";

import type { SyncChannel } from "./channel";
import { recordChannel } from "./recordChannel";
import { planChannel } from "@/stores/planner/planChannel";
import { tickChannel } from "@/stores/checklists/tickChannel";

export const SYNC_CHANNELS: SyncChannel[] = [studyChannel, planChannel, tickChannel, recordChannel];
