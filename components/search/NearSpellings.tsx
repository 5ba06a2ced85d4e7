import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Inline";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import { listNearSpellings } from "@/services/search/bundledSearch";

interface NearSpellingsProps {
  query: string;
  onSelect(query: string): void;
}

/** Offers corrections of `query`. Renders nothing if there are none. */
export function NearSpellings({ query, onSelect }: NearSpellingsProps): ReactNode {
  const spellings = listNearSpellings(query);
  if (spellings.length === 0) return null;
  return (
    <Section title="이 말을 찾으셨나요?">
      <Inline gap={GAP.sm} wrap>
        {spellings.map((spelling) => (
          <Chip key={spelling} label={spelling} onPress={() => onSelect(spelling)} />
        ))}
      </Inline>
    </Section>
  );
}
