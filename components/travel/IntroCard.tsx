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
  description: string;
}

/** The first card of a sight or festival, with `children` below its title. */
export function IntroCard({ icon, hue, title, description, children }: IntroCardProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        <IconTile icon={icon} hue={hue} size={56} />
        <View style={styles.texts}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </Inline>
      <AppText variant="prose">{description}</AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  texts: { flex: 1 },
});
