import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Inline } from "@/components/ui/Inline";
import type { Phrase } from "@/content/learning/types";

export function PhraseHeading({ title, phrase }: { title: string; phrase: Phrase }): ReactNode {
  return (
    <Inline wrap>
      <AppText variant="caption" ink="tint" bold>
        {title}
      </AppText>
      {phrase.dialect && <Badge label="오사카 사투리" tone="warning" />}
    </Inline>
  );
}
