import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Modal, type ModalProps, ScrollView, StyleSheet } from "react-native";

import { GAP } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import { ChildSheetContext } from "@/providers/ChildSheetContext";

import type { SheetProps } from "./Sheet";
import { SheetHeader } from "./SheetHeader";

/** Twice the duration of the presentation, after which `onShow` is called. */
const PRESENTATION_TIMEOUT_MS = 1000;

interface PageSheetProps extends SheetProps {
  /** When false, a downward swipe calls `onClose` but leaves the sheet on screen. */
  allowSwipeDismissal: boolean;
}

/**
 * UIKit refuses a presentation while another modal is closing, and `Modal` neither reports nor
 * retries that. This remounts it until it is shown.
 */
function RetryingModal(props: Omit<ModalProps, "onShow">): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => {
    if (isShown) return;
    const timer = setTimeout(() => setRetryCount(retryCount + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isShown, retryCount]);
  return <Modal key={retryCount} {...props} onShow={() => setIsShown(true)} />;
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
  const [hasChildSheet, setHasChildSheet] = useState(false);
  // Unmounting under a child sheet dismisses only the child, and leaves this one frozen on screen.
  if (!isFocused && !hasChildSheet) return null;
  return (
    <RetryingModal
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
        <ChildSheetContext value={setHasChildSheet}>{children}</ChildSheetContext>
      </ScrollView>
    </RetryingModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingBottom: GAP.lg },
});
