import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Footnote } from "@/components/ui/Footnote";
import { Touchable } from "@/components/ui/Touchable";
import { TOUCH_TARGET } from "@/constants/spacing";
import { WEATHER_CREDIT } from "@/content/credits";
import { useOpenLink } from "@/hooks/useOpenLink";

export function WeatherCredit(): ReactNode {
  const openLink = useOpenLink();
  const { name, license, url } = WEATHER_CREDIT;
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={{ minHeight: TOUCH_TARGET }}>
      <Footnote>
        날씨 제공:{" "}
        <AppText variant="caption" ink="tint">
          {name}
        </AppText>{" "}
        ({license})
      </Footnote>
    </Touchable>
  );
}
