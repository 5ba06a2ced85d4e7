import type { ReactNode } from "react";

import { createListingEntry } from "@/services/places/placeEntry";
import type { IdentifiedPlaceCopy } from "@/services/places/savedPlaces";

import { ContactButtons } from "./ContactButtons";
import { LocationCard } from "./LocationCard";
import { PlaceHeader } from "./PlaceHeader";
import { PlaceInfo } from "./PlaceInfo";

/** A saved listing, shown from its stored copy until the server answers. */
export function SavedPlaceDetail({ place }: { place: IdentifiedPlaceCopy }): ReactNode {
  const entry = createListingEntry(place);
  return (
    <>
      <PlaceHeader entry={entry}>
        <ContactButtons entry={entry} phone={place.phone} />
      </PlaceHeader>
      <PlaceInfo place={place} />
      <LocationCard entry={entry} />
    </>
  );
}
