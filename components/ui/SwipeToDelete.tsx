import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { HUES } from "@/constants/palette";
import { usePalette } from "@/hooks/ui/usePalette";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A shortcut only: the screen also offers a way to delete that needs no gesture. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete(): void }>): ReactNode {
  const backgroundColor = usePalette().card;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor }}
      renderRightActions={(_progress, _offset, row) => (
        <View aria-hidden>
          <Touchable
            testID="swipe-delete"
            disabled={!isOpen}
            style={styles.action}
            onPress={() => {
              row.close();
              onDelete();
            }}
          >
            <Icon name="trash" ink="onSolid" />
          </Touchable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    width: 76,
    backgroundColor: HUES.red,
  },
});
