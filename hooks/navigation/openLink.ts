import { openURL } from "expo-linking";

import { showToast } from "@/stores/ui/toast";

/** Opens `url` in the app that handles it, or in the browser. */
export function openLink(url: string): void {
  openURL(url).catch(() => showToast("링크를 열 수 있는 앱이 없어요"));
}
