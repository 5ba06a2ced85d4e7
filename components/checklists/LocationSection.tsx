import type { ReactNode } from "react";

import { PlaceSection } from "@/components/guides/PlaceSection";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { StepPlace } from "@/content/checklists/step";

export function LocationSection({ where }: { where: StepPlace }): ReactNode {
  if (typeof where === "string") return <PlaceSection places={[{ kind: where }]} />;
  return (
    <Section title="하는 곳">
      <RowGroup>
        <Row title={where.text} />
      </RowGroup>
    </Section>
  );
}
