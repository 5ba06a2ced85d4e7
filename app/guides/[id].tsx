import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BringSection } from "@/components/guides/BringSection";
import { ContactSection } from "@/components/guides/ContactSection";
import { CostSection } from "@/components/guides/CostSection";
import { ErrandSection } from "@/components/guides/ErrandSection";
import { PlaceSection } from "@/components/guides/PlaceSection";
import { ProcedureSection } from "@/components/guides/ProcedureSection";
import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { SummaryCard } from "@/components/guides/SummaryCard";
import { UtteranceSection } from "@/components/guides/UtteranceSection";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { GUIDES } from "@/content/guides/guides";
import { getUtterances } from "@/services/guides/utterances";

export default function GuideScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const guide = GUIDES.find((candidate) => candidate.id === id);
  if (!guide) return <NotFoundScreen />;

  return (
    <Screen title={guide.title}>
      <ScrollBody>
        <SummaryCard summary={guide.summary} detail={guide.answer} />
        <ProcedureSection title="이렇게 해요" steps={guide.steps} />
        <BringSection items={guide.bring} />
        <CostSection costs={guide.costs} />
        <PlaceSection places={guide.places} />
        <ContactSection contactIds={guide.contactIds} helplines={guide.helplines} />
        <UtteranceSection utterances={getUtterances(guide)} />
        <ErrandSection guide={guide} />
        <ShortcutGroup ids={[...(guide.shortcutIds ?? []), "ask"]} />
        {guide.sources.map((source) => (
          <SourceNote key={source.name} source={source} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
