import type { ReactNode } from "react";

import { StopNumber } from "@/components/map/StopNumber";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { ItineraryStop } from "@/content/itineraries";
import { openDirections } from "@/hooks/map/openDirections";
import { formatDuration } from "@/services/travel/itineraries";

interface ItineraryStopRowProps {
  stop: ItineraryStop;
  stopNumber: number;
  selected: boolean;
  onPress(): void;
}

export function ItineraryStopRow(props: ItineraryStopRowProps): ReactNode {
  const { stop, stopNumber, selected, onPress } = props;
  return (
    <Row
      title={stop.name}
      detail={stop.tip}
      badge={<Badge label={formatDuration(stop.minutes)} tone="muted" />}
      onPress={onPress}
      leading={<StopNumber value={stopNumber} soft={!selected} />}
      trailing={
        <IconButton
          icon="directions"
          ground="tintSoft"
          label={`${stop.name} 길찾기`}
          onPress={() => openDirections(stop)}
        />
      }
    />
  );
}
