import { type ComponentProps, memo, type ReactNode } from "react";

import type { PlaceSummary } from "@/contract/places";
import { createListingEntry } from "@/services/places/placeEntry";

import { PlaceEntryRow } from "./PlaceEntryRow";

interface PlaceRowProps extends Omit<ComponentProps<typeof PlaceEntryRow>, "entry"> {
  place: PlaceSummary;
}

/** A verified listing in a list. */
export const PlaceRow = memo(function PlaceRow({ place, ...props }: PlaceRowProps): ReactNode {
  return <PlaceEntryRow entry={createListingEntry(place)} {...props} />;
});
