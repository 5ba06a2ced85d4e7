import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Section } from "@/components/ui/Section";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import type { ChecklistStep } from "@/content/checklists/step";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { openDirections } from "@/hooks/map/openDirections";
import { formatStepLocation, getStepOffice } from "@/services/checklists/checklists";

import { WardSheet } from "./WardSheet";

/** Where `step` is done. For a ward office, the user selects their ward once. */
export function LocationSection({ step }: { step: ChecklistStep }): ReactNode {
  const wardId = useChecklistSettings().ward_id;
  const [isPickingWard, setIsPickingWard] = useState(false);
  const office = getStepOffice(step, wardId);
  const isWardOffice = step.where === "ward_office";
  const openWardPicker = (): void => setIsPickingWard(true);

  return (
    <Section
      title="가는 곳"
      action={isWardOffice && office ? { label: "구 바꾸기", onPress: openWardPicker } : undefined}
    >
      <Surface>
        <AppText bold>{formatStepLocation(step, wardId)}</AppText>
        {office && (
          <>
            <AppText variant="label" ink="muted" japanese selectable>
              {`${office.name_ja}\n${office.address}`}
            </AppText>
            <ButtonRow>
              <Button
                kind="soft"
                small
                icon="directions"
                label="길찾기"
                onPress={() => openDirections(office.position ?? office.address)}
              />
              <Button
                kind="soft"
                small
                icon="clock"
                label="시간·전화"
                onPress={() => router.navigate(`/public-places/${office.id}`)}
              />
            </ButtonRow>
          </>
        )}
        {isWardOffice && !office && (
          <Button kind="soft" small icon="pin" label="사는 구 고르기" onPress={openWardPicker} />
        )}
      </Surface>
      {office && <SourceNote source={office.source} />}
      {isPickingWard && <WardSheet onClose={() => setIsPickingWard(false)} />}
    </Section>
  );
}
