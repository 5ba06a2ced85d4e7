import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";

export function JapaneseNameCard({ name }: { name: string }): ReactNode {
  return (
    <Surface>
      <AppText variant="caption" ink="muted">
        택시를 타거나 길을 물을 때 보여 주세요
      </AppText>
      <AppText variant="title" japanese selectable>
        {name}
      </AppText>
    </Surface>
  );
}
