import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Inline";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";

interface NearSpellingsProps {
  spellings: string[];
  onSelect(query: string): void;
}

export function NearSpellings({ spellings, onSelect }: NearSpellingsProps): ReactNode {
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
