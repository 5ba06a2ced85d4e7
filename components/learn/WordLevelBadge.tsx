import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/constants/palette";
import type { WordLevel } from "@/services/learn/wordLevel";

const LEVEL_BADGES: Record<WordLevel, { label: string; tone: Tone }> = {
  new: { label: "새 단어", tone: "muted" },
  learning: { label: "배우는 중", tone: "warning" },
  familiar: { label: "익숙해요", tone: "tint" },
  mastered: { label: "외웠어요", tone: "success" },
};

export function WordLevelBadge({ level }: { level: WordLevel }): ReactNode {
  return <Badge {...LEVEL_BADGES[level]} />;
}
