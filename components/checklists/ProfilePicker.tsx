import { type ReactNode, useState } from "react";

import { ChoiceRows } from "@/components/ui/ChoiceRows";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { PROFILE_LABELS } from "@/constants/profiles";
import type { ProfileType } from "@/contract/account";

interface ProfilePickerProps {
  value: ProfileType;
  onChange(profileType: ProfileType): void;
}

/** Names the profile type whose checklist is shown, and opens a sheet to change it. */
export function ProfilePicker({ value, onChange }: ProfilePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectProfile(profileType: ProfileType): void {
    onChange(profileType);
    setIsOpen(false);
  }

  return (
    <>
      <RowGroup>
        <Row title={PROFILE_LABELS[value]} value="바꾸기" onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && (
        <Sheet title="체크리스트 고르기" onClose={() => setIsOpen(false)}>
          <ChoiceRows labels={PROFILE_LABELS} value={value} onChange={selectProfile} />
        </Sheet>
      )}
    </>
  );
}
