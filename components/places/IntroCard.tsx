import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import type { IconName } from "@/constants/icons";
import type { Hue } from "@/constants/palette";
import { GAP } from "@/constants/spacing";

interface IntroCardProps extends PropsWithChildren {
  icon: IconName;
  hue: Hue;
  title: string;
  subtitle?: ReactNode;
}

/** The first card of a place, station, sight or festival. */
export function IntroCard({ icon, hue, title, subtitle, children }: IntroCardProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        <IconTile icon={icon} hue={hue} size={56} />
        <View style={styles.texts}>
          <AppText variant="title" role="heading" selectable>
            {title}
          </AppText>
          {subtitle}
        </View>
      </Inline>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  texts: { flex: 1 },
});
