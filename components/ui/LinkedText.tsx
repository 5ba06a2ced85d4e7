import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";

import { useDial } from "@/hooks/emergency/useDial";
import { openLink } from "@/hooks/navigation/openLink";
import { splitLinks } from "@/services/ui/links";

import { AppText, type AppTextProps } from "./AppText";

interface LinkedTextProps extends Omit<AppTextProps, "children"> {
  children: string;
  /** For text on a tinted background, such as a chat bubble. */
  linkInk?: AppTextProps["ink"];
}

/** Without an `onLongPress` handler, a long press that selects a link would also open it. */
function ignoreLongPress(): void {}

/** A member's text, in which http(s) URLs and phone numbers can be tapped. */
export function LinkedText({ children, linkInk = "tint", ...props }: LinkedTextProps): ReactNode {
  const dial = useDial();
  const segments = useMemo(() => splitLinks(children), [children]);
  return (
    <AppText {...props}>
      {segments.map(({ type, text }, index) =>
        type === "text" ? (
          text
        ) : (
          <AppText
            key={index}
            role="link"
            variant={props.variant}
            bold={props.bold}
            ink={linkInk}
            style={styles.link}
            onPress={() => (type === "url" ? openLink(text) : void dial(text))}
            onLongPress={props.onLongPress ?? ignoreLongPress}
          >
            {text}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
