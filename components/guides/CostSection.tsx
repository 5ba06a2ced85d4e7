import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Guide } from "@/content/guides/guide";

export function CostSection({ costs }: Pick<Guide, "costs">): ReactNode {
  if (costs.length === 0) return null;
  return (
    <Section title="금액">
      <RowGroup>
        {costs.map(({ label, amount }) => (
          <Row key={label} title={label} value={amount} />
        ))}
      </RowGroup>
    </Section>
  );
}
