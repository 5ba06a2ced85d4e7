import type { ReactNode } from "react";

import { TOUCH_TARGET } from "@/constants/spacing";
import type { Source } from "@/content/source";
import { startOfDate } from "@/contract/japanTime";
import { useOpenLink } from "@/hooks/useOpenLink";

import { AppText } from "./AppText";
import { Footnote } from "./Footnote";
import { Touchable } from "./Touchable";

/** Where a topic's facts come from, and as of when. */
export function SourceNote({ source: { name, url, asOf } }: { source: Source }): ReactNode {
  const openLink = useOpenLink();
  const note = (
    <Footnote>
      출처:{" "}
      <AppText variant="caption" ink={url ? "tint" : "muted"}>
        {name}
      </AppText>
      {startOfDate(asOf).format(" · YYYY년 M월 D일 기준")}
    </Footnote>
  );
  if (!url) return note;
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={{ minHeight: TOUCH_TARGET }}>
      {note}
    </Touchable>
  );
}
