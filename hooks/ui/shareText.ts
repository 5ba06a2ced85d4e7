import { Share } from "react-native";

import { showToast } from "@/stores/ui/toast";

/** Opens the system's share sheet with `message`. */
export function shareText(message: string): void {
  Share.share({ message }).catch(() => showToast("공유 창을 열지 못했어요"));
}
