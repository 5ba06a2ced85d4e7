import { useEffect, useEffectEvent } from "react";
import { Alert, type AlertButton } from "react-native";

import type { AlertProps, Choice } from "@/services/ui/controls";

function createAlertButton({ label, destructive, onPress }: Choice): AlertButton {
  return { text: label, style: destructive ? "destructive" : "default", onPress };
}

/** Shows the system alert on mount. Only the user can dismiss it. */
export function NativeAlert({ title, message, choices, cancelLabel, onCancel }: AlertProps): null {
  const showAlert = useEffectEvent(() => {
    // Android assigns roles by position: the last button is the positive one.
    const buttons: AlertButton[] = [
      { text: cancelLabel, style: "cancel", onPress: onCancel },
      ...choices.map(createAlertButton),
    ];
    // eslint-disable-next-line no-restricted-properties -- This is the adapter behind `confirm`.
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: onCancel });
  });
  useEffect(() => showAlert(), []);
  return null;
}
