import { setStringAsync } from "expo-clipboard";

import { showToast } from "@/stores/toast";

async function copyText(text: string, successMessage = "복사했어요"): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? successMessage : "복사하지 못했어요");
}

/** Returns a function that writes `text` to the clipboard and reports the result in a toast. */
export function useCopy(): typeof copyText {
  return copyText;
}
