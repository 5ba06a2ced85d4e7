import { type ReactNode, useState } from "react";

import { SizeTable } from "@/components/travel/SizeTable";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { Footnote } from "@/components/ui/Footnote";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { SIZE_CHARTS, SIZE_SOURCE, type SizeKind } from "@/content/sizes";

const CHART_TITLES = Object.fromEntries(
  SIZE_CHARTS.map(({ kind, title }) => [kind, title]),
) as Record<SizeKind, string>;

export default function SizeChartScreen(): ReactNode {
  const [selectedKind, setSelectedKind] = useState<SizeKind>("clothing_men");
  const chart = SIZE_CHARTS.find(({ kind }) => kind === selectedKind);
  return (
    <Screen title="한일 사이즈">
      <ScrollBody>
        <ChipSelect labels={CHART_TITLES} value={selectedKind} onChange={setSelectedKind} />
        {chart && <SizeTable chart={chart} />}
        <Footnote>{chart?.note}</Footnote>
        <SourceNote source={SIZE_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
