import type { PropsWithChildren, ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";

/** What to bring. `children` follow the list. */
export function BringSection({
  items,
  children,
}: PropsWithChildren<{ items: readonly string[] }>): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title="준비물">
      <RowGroup>
        {items.map((item) => (
          <Row key={item} title={item} leading={<Icon name="document" size={20} ink="muted" />} />
        ))}
      </RowGroup>
      {children}
    </Section>
  );
}
