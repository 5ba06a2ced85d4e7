import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, TOUCH_TARGET } from "@/constants/spacing";

import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { Inline } from "./Inline";

interface SectionProps extends PropsWithChildren {
  title: string;
  note?: string;
  action?: Action;
}

/** A heading, with a note or a link at its end, over its cards. */
export function Section({ title, note, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <Inline spread wrap={!!note} style={styles.head}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {!!note && (
          <AppText variant="caption" ink="muted" style={styles.note}>
            {note}
          </AppText>
        )}
        {action && <Button kind="plain" small {...action} />}
      </Inline>
      {!!children && <View style={styles.cards}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignContent: "center", minHeight: TOUCH_TARGET, paddingHorizontal: GAP.xs },
  title: { flexShrink: 1, paddingVertical: GAP.sm },
  note: { flexShrink: 1, paddingVertical: GAP.xs },
  cards: { gap: GAP.md },
});
