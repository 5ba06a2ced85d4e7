import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";

import { GAP } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import type { SheetProps } from "./Sheet";
import { SheetHeader } from "./SheetHeader";

interface PageSheetProps extends SheetProps {
  /** When false, a downward swipe calls `onClose` but leaves the sheet on screen. */
  allowSwipeDismissal: boolean;
}

/** The iOS system sheet behind `FormSheet`. */
export function PageSheet({
  title,
  allowSwipeDismissal,
  onClose,
  children,
}: PageSheetProps): ReactNode {
  const { page } = usePalette();
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <Modal
      presentationStyle="pageSheet"
      animationType="slide"
      backdropColor={page}
      allowSwipeDismissal={allowSwipeDismissal}
      onRequestClose={onClose}
    >
      <SheetHeader title={title} onClose={onClose} />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingBottom: GAP.lg },
});
