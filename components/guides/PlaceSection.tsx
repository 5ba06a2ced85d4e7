import { type ReactNode, useState } from "react";

import { WardSheet } from "@/components/checklists/WardSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Guide } from "@/content/guides/guide";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";

import { GuidePlaceRow } from "./GuidePlaceRow";

export function PlaceSection({ places }: Pick<Guide, "places">): ReactNode {
  const wardId = useChecklistSettings().ward_id;
  const [isPickingWard, setIsPickingWard] = useState(false);
  if (places.length === 0) return null;

  const hasWardOffice = places.some((place) => "kind" in place && place.kind === "ward_office");
  const openWardPicker = (): void => setIsPickingWard(true);
  return (
    <Section
      title="가는 곳"
      action={hasWardOffice && wardId ? { label: "구 바꾸기", onPress: openWardPicker } : undefined}
    >
      <RowGroup>
        {places.map((place, index) => (
          <GuidePlaceRow key={index} place={place} wardId={wardId} onPickWard={openWardPicker} />
        ))}
      </RowGroup>
      {isPickingWard && <WardSheet onClose={() => setIsPickingWard(false)} />}
    </Section>
  );
}
