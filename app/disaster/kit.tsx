import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Tick } from "@/components/ui/Tick";
import { Touchable } from "@/components/ui/Touchable";
import { KIT_ITEMS } from "@/content/disaster/kit";
import { useRecords } from "@/hooks/sync/useRecords";
import { saveRecord } from "@/stores/sync/records";

export default function KitScreen(): ReactNode {
  const records = useRecords("disaster_kit");
  const items = KIT_ITEMS.map((item) => ({ ...item, isPacked: !!records.get(item.id)?.packed }));
  const packedCount = items.filter(({ isPacked }) => isPacked).length;
  return (
    <Screen title="비상 가방">
      <ScrollBody>
        <Section title="챙겨 둘 것" note={`${items.length}개 중 ${packedCount}개 챙겼어요`}>
          <RowGroup>
            {items.map(({ id, title, detail, isPacked }) => (
              <Touchable
                key={id}
                role="checkbox"
                aria-checked={isPacked}
                onPress={() => saveRecord("disaster_kit", id, { packed: !isPacked })}
              >
                <Row title={title} detail={detail} leading={<Tick isOn={isPacked} />} />
              </Touchable>
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
