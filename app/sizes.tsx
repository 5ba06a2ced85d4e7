import { type ReactNode, useState } from "react";

import { SizeTable } from "@/components/travel/SizeTable";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Segments } from "@/components/ui/Segments";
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
        <Segments labels={CHART_TITLES} value={selectedKind} onChange={setSelectedKind} />
        <Banner message={chart?.note} />
        {chart && <SizeTable chart={chart} />}
        <SourceNote source={SIZE_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
