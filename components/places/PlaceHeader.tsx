import type { PropsWithChildren, ReactNode } from "react";

import type { PlaceEntry } from "@/services/places/placeEntry";

import { IntroCard } from "./IntroCard";
import { PlaceMeta } from "./PlaceMeta";

/** The detail screen's first card. It needs only the fields of a list item. */
export function PlaceHeader({
  entry,
  children,
}: PropsWithChildren<{ entry: PlaceEntry }>): ReactNode {
  return (
    <IntroCard {...entry.tile} title={entry.name} subtitle={<PlaceMeta entry={entry} />}>
      {children}
    </IntroCard>
  );
}
