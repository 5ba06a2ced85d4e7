import { setStringAsync } from "expo-clipboard";

import { showToast } from "@/stores/ui/toast";

/** Writes `text` to the clipboard and reports the result in a toast. */
export async function copyText(text: string, successMessage = "복사했어요"): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? successMessage : "복사하지 못했어요");
}
