import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { EmergencyContact } from "@/content/emergency";
import { useDial } from "@/hooks/emergency/useDial";
import { joinDetails } from "@/services/ui/format";

type Contact = Pick<EmergencyContact, "label" | "number" | "note"> & Partial<EmergencyContact>;

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const dialNumber = useDial();
  const { label, number, hours, note, korean_spoken } = contact;
  return (
    <Row
      title={label}
      badge={korean_spoken && <Badge label="한국어" />}
      detail={`${joinDetails(hours, number)}\n${note}`}
      trailing={
        <IconButton
          icon="phone"
          label={`${label} ${number} 전화 걸기`}
          ground="tintSoft"
          onPress={() => dialNumber(number)}
        />
      }
    />
  );
}
