import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import type { DatedFestival } from "@/services/travel/festivals";
import { joinDetails } from "@/services/ui/format";

import { FestivalBadge } from "./FestivalBadge";

interface FestivalRowProps {
  festival: DatedFestival;
  /** The listed month (1 to 12), which selects the occurrence of a monthly festival. */
  month: number;
}

export function FestivalRow({ festival, month }: FestivalRowProps): ReactNode {
  const router = useRouter();
  const { id, name, dates, dateLabel, location } = festival;
  return (
    <Row
      title={name}
      detail={joinDetails(dateLabel, location)}
      badge={<FestivalBadge dates={dates} />}
      onPress={() => router.push({ pathname: "/festivals/[id]", params: { id, month } })}
    />
  );
}
