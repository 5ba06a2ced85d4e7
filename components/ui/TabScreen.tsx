import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP } from "@/constants/spacing";

import { AppText } from "./AppText";
import { Inline } from "./Inline";

interface TabScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

/** The first screen of a tab. It draws its own large title, which only iOS has natively. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top + GAP.sm }]}>
      <Inline gap={0} style={styles.head}>
        <AppText
          variant="largeTitle"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.screen}
        >
          {title}
        </AppText>
        {actions}
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  head: { minHeight: 56, paddingLeft: GAP.lg, paddingRight: GAP.sm },
});
