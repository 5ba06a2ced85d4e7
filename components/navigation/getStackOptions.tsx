import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { TYPE_SCALE } from "@/constants/typeScale";
import { useGoBack } from "@/hooks/navigation/useGoBack";

/** Our own, since the native one is missing on a screen that a link opened. */
function LeaveButton({ isModal }: { isModal: boolean }): ReactNode {
  const goBack = useGoBack();
  return isModal ? (
    <IconButton icon="close" label="닫기" onPress={goBack} />
  ) : (
    <IconButton icon="back" label="뒤로" size={22} onPress={goBack} />
  );
}

/** Returns the stack options for `route`. A screen under app/(modals) opens as a modal. */
export function getStackOptions({
  route,
}: {
  route: { name: string };
}): NativeStackNavigationOptions {
  const isModal = route.name.startsWith("(modals)/");
  return {
    title: "",
    // On iOS an explicit "card" is pushed behind an open modal. The default is presented above it.
    presentation: isModal ? "modal" : undefined,
    headerShown: route.name !== "(tabs)" && route.name !== "index",
    headerShadowVisible: false,
    headerBackVisible: false,
    headerTitleAlign: "center",
    headerTitleStyle: { fontSize: TYPE_SCALE.body.fontSize, fontWeight: "700" },
    headerLeft: () => <LeaveButton isModal={isModal} />,
  };
}
