import { studyChannel } from "@/stores/studySync";

import type { SyncChannel } from "./channel";

export const SYNC_CHANNELS: SyncChannel[] = [studyChannel];
