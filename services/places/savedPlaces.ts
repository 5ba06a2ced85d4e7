import type { PublicPlace } from "@/content/places/types";
import type { Place } from "@/contract/places";
import type { SavedPlace } from "@/contract/savedPlaces";

import { createListingEntry, createPublicEntry, type PlaceEntry } from "./placeEntry";

export type PlaceCopy = Omit<SavedPlace, "saved_at">;

/** The fields of a listing that its saved copy keeps. */
export type IdentifiedPlaceCopy = Pick<Place, "id" | keyof PlaceCopy>;

export function createPlaceCopy(place: IdentifiedPlaceCopy): PlaceCopy {
  const { name, name_ja, category, address, lat, lng, phone } = place;
  const { opening_hours, hours_text, korean_spoken, departments } = place;
  return {
    name,
    name_ja,
    category,
    address,
    lat,
    lng,
    phone,
    opening_hours,
    hours_text,
    korean_spoken,
    departments,
  };
}

/** Returns undefined when `copy` is not that of a listing. */
export function restoreListing(id: string, copy?: PlaceCopy): IdentifiedPlaceCopy | undefined {
  if (!copy?.category || !copy.lat || !copy.lng) return undefined;
  return {
    id,
    name: copy.name,
    name_ja: copy.name_ja ?? "",
    category: copy.category,
    address: copy.address,
    lat: copy.lat,
    lng: copy.lng,
    phone: copy.phone ?? null,
    opening_hours: copy.opening_hours ?? null,
    hours_text: copy.hours_text ?? "",
    korean_spoken: copy.korean_spoken ?? false,
    departments: copy.departments ?? [],
  };
}

/** Newest first. A public place is shown as `publicPlaces` has it now, not as it was saved. */
export function listSavedEntries(
  savedPlaces: ReadonlyMap<string, SavedPlace>,
  publicPlaces: PublicPlace[],
): PlaceEntry[] {
  return [...savedPlaces]
    .sort(([, left], [, right]) => right.saved_at - left.saved_at)
    .flatMap(([id, copy]) => {
      const publicPlace = publicPlaces.find((place) => place.id === id);
      if (publicPlace) return createPublicEntry(publicPlace);
      const listing = restoreListing(id, copy);
      return listing ? createListingEntry(listing) : [];
    });
}
