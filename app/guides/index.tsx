import { type ReactNode, useState } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Segments } from "@/components/ui/Segments";
import { SHORTCUTS } from "@/constants/shortcuts";
import { GUIDE_TOPICS } from "@/content/guides/guides";
import { useSettlementList } from "@/hooks/checklists/useSettlementList";

const CATEGORY_LABELS = { living: "생활", travel: "여행", trouble: "곤란할 때" };
type Category = keyof typeof CATEGORY_LABELS;

export default function GuideListScreen(): ReactNode {
  const isTraveler = useSettlementList().listId === "traveler";
  const [selectedCategory, setSelectedCategory] = useState<Category>(
    isTraveler ? "travel" : "living",
  );
  const topics = GUIDE_TOPICS.filter(({ category }) => category === selectedCategory);
  return (
    <Screen title={SHORTCUTS.guides.title}>
      <ScrollBody>
        <Segments<Category>
          labels={CATEGORY_LABELS}
          value={selectedCategory}
          onChange={setSelectedCategory}
        />
        {topics.map(({ title, icon, hue, guides }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {guides.map((guide) => (
                <LinkRow
                  key={guide.id}
                  small
                  icon={icon}
                  hue={hue}
                  title={guide.title}
                  detail={guide.summary}
                  href={`/guides/${guide.id}`}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
