import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/spacing";

import { type Action, Button } from "./Button";

/** The room that a list leaves below its last row, so that the button never covers it. */
export const FLOATING_BUTTON_ROOM = 66;

export function FloatingButton(props: Action & { icon: IconName }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <Button {...props} style={[styles.floating, { bottom: bottom + GAP.lg }]} />;
}

const styles = StyleSheet.create({
  floating: { position: "absolute", right: GAP.lg, boxShadow: "0 4px 12px rgba(0, 0, 0, 0.25)" },
});
