import { useDevice } from "@/providers/DeviceContext";
import { formatDialString } from "@/services/emergency/dialer";
import { showMenu } from "@/stores/ui/dialogs";

import { copyText } from "@/hooks/ui/copyText";

/** Returns a function that dials `phoneNumber`, or opens the copy-number sheet if dialing fails. */
export function useDial(): (phoneNumber: string) => Promise<void> {
  const { dialer } = useDevice();
  return async (phoneNumber) => {
    const isOpened = await dialer.open(formatDialString(phoneNumber));
    if (isOpened) return;
    showMenu("전화를 걸지 못했어요", [
      {
        label: `${phoneNumber} 번호 복사`,
        icon: "copy",
        onPress: () => copyText(phoneNumber, "번호를 복사했어요"),
      },
    ]);
  };
}
