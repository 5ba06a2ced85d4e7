import { studyChannel } from "@/stores/studySync";

import type { SyncChannel } from "./channel";
import { planChannel } from "./planChannel";
import { tickChannel } from "./tickChannel";

export const SYNC_CHANNELS: SyncChannel[] = [studyChannel, planChannel, tickChannel];
