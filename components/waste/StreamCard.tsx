import { router } from "expo-router";
import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import type { WasteStream } from "@/content/waste/streams";
import { useNextCollectionText } from "@/hooks/waste/useNextCollectionText";

/** Explains how `stream` is put out, and links to its collection days or its booking. */
export function StreamCard({ stream }: { stream: WasteStream }): ReactNode {
  const nextCollection = useNextCollectionText(stream.id);
  return (
    <RowGroup>
      <Surface>
        <Inline wrap>
          <AppText bold>{stream.name_ko}</AppText>
          <AppText variant="caption" ink="muted" japanese>
            {stream.name_ja}
          </AppText>
        </Inline>
        <AppText variant="label">{stream.howTo}</AppText>
      </Surface>
      {stream.daysAWeek > 0 && (
        <Row
          title="다음 수거일"
          value={nextCollection || "요일 정하기"}
          onPress={() => router.navigate("/waste/days")}
        />
      )}
      {stream.id === "bulky" && (
        <Row title="예약하는 방법" ink="tint" onPress={() => router.navigate("/waste/bulky")} />
      )}
    </RowGroup>
  );
}
