import type { IconName } from "@/constants/icons";
import type { Hue } from "@/constants/palette";
import { CATEGORY_TILES, PUBLIC_PLACE_TILES } from "@/constants/places";
import { PUBLIC_PLACE_KIND_LABELS, PUBLIC_PLACES } from "@/content/places/publicPlaces";
import { type Station, STATIONS } from "@/content/places/stations";
import type { PublicPlace } from "@/content/places/types";
import { type Sight, SIGHTS } from "@/content/sights/sights";
import { metresBetween } from "@/contract/geography";
import { matchKey } from "@/contract/matching";
import type { PlaceSummary } from "@/contract/places";
import { getLocationPoint, type NamedLocation, type Stop } from "@/contract/plans";
import type { SavedPlace } from "@/contract/savedPlaces";
import { formatPlaceMeta } from "@/services/places/placeFormat";
import { createSearchIndex, type SearchIndex } from "@/services/search/localSearch";
import { formatSightMeta, getSightTile } from "@/services/sights/sights";
import { joinDetails } from "@/services/ui/format";

import { measureLeg } from "./route";

const NEARBY_RADIUS_METRES = 2000;
const NEARBY_SIGHT_COUNT = 3;
const HOTEL_ALIASES = ["숙소", "호텔"];

export interface Suggestion extends NamedLocation {
  id: string;
  sight_id?: string;
  otherNames: readonly string[];
  detail: string;
  icon: IconName;
  hue: Hue;
}

function suggestSight(sight: Sight): Suggestion {
  const { id, name_ko, name_ja, aliases, lat, lng } = sight;
  const names = { name: name_ko, otherNames: [name_ja, ...aliases] };
  return {
    id: `sight/${id}`,
    sight_id: id,
    ...names,
    lat,
    lng,
    detail: formatSightMeta(sight),
    ...getSightTile(sight),
  };
}

function suggestStation({ id, name_ko, name_ja, aliases, lat, lng, lines }: Station): Suggestion {
  const names = {
    name: `${name_ko}역`,
    otherNames: [name_ko, `${name_ja}駅`, ...aliases.map((alias) => `${alias}역`)],
  };
  const detail = joinDetails(...lines.slice(0, 3).map((line) => line.name_ko));
  return { id: `station/${id}`, ...names, lat, lng, detail, icon: "train", hue: "gray" };
}

function suggestPublicPlace({
  id,
  kind,
  name_ko,
  name_ja,
  aliases = [],
  position,
}: PublicPlace): Suggestion {
  const location = { name: name_ko, lat: null, lng: null, ...position };
  return {
    id,
    ...location,
    otherNames: [name_ja, ...aliases],
    detail: PUBLIC_PLACE_KIND_LABELS[kind],
    ...PUBLIC_PLACE_TILES[kind],
  };
}

export function suggestListing(place: PlaceSummary): Suggestion {
  const { id, name, lat, lng, category } = place;
  return {
    id,
    name,
    lat,
    lng,
    otherNames: [],
    detail: formatPlaceMeta(place),
    ...CATEGORY_TILES[category],
  };
}

export function suggestSavedPlace(
  id: string,
  { name, name_ja, lat = null, lng = null }: SavedPlace,
): Suggestion {
  return {
    id,
    name,
    lat,
    lng,
    otherNames: name_ja ? [name_ja] : [],
    detail: "저장한 장소",
    icon: "pin",
    hue: "pink",
  };
}

export function suggestHotel(hotel: NamedLocation): Suggestion {
  return {
    id: "hotel",
    ...hotel,
    otherNames: HOTEL_ALIASES,
    detail: "숙소",
    icon: "hotel",
    hue: "indigo",
  };
}

/** The sights closest to the last of `stops` that has a pin, without those among `stops`. */
export function suggestNearbySights(stops: Stop[]): Suggestion[] {
  const origin = stops.map(getLocationPoint).findLast((point) => point !== null);
  if (!origin) return [];
  return SIGHTS.filter(
    ({ name_ko, id }) => !stops.some((stop) => stop.sight_id === id || stop.name === name_ko),
  )
    .map((sight) => ({ sight, metres: metresBetween(origin, sight) }))
    .filter(({ metres }) => metres <= NEARBY_RADIUS_METRES)
    .sort((first, second) => first.metres - second.metres)
    .slice(0, NEARBY_SIGHT_COUNT)
    .map(({ sight }) => ({
      ...suggestSight(sight),
      detail: joinDetails("근처 명소", formatSightMeta(sight)),
    }));
}

export function indexSuggestions(suggestions: Suggestion[]): SearchIndex<Suggestion> {
  return createSearchIndex(suggestions, ({ name, otherNames }) => ({
    names: [name],
    aliases: otherNames,
  }));
}

const BUNDLED_SUGGESTIONS = [
  ...SIGHTS.map(suggestSight),
  ...STATIONS.map(suggestStation),
  ...PUBLIC_PLACES.map(suggestPublicPlace),
];

export const bundledSuggestionIndex = indexSuggestions(BUNDLED_SUGGESTIONS);

/** The bundled location that `name` names exactly. Undefined if it names none, or several that are far apart. */
function findLocationByName(name: string): Suggestion | undefined {
  const key = matchKey(name);
  const matches = BUNDLED_SUGGESTIONS.filter((suggestion) =>
    [suggestion.name, ...suggestion.otherNames].some((candidate) => matchKey(candidate) === key),
  );
  const best = matches.find((match) => matchKey(match.name) === key) ?? matches[0];
  const isAmbiguous =
    best && matches.some((match) => (measureLeg(best, match) ?? 0) > NEARBY_RADIUS_METRES);
  return isAmbiguous ? undefined : best;
}

/** The pin of `hotel` or of a bundled location that has the changed name, unless `changes` sets one. */
export function findPinForChanges(
  { name, lat }: Partial<NamedLocation>,
  hotel?: NamedLocation | null,
): Pick<Stop, "lat" | "lng" | "sight_id"> | undefined {
  if (name === undefined || typeof lat === "number") return undefined;
  const isHotel = hotel && [hotel.name, ...HOTEL_ALIASES].includes(name);
  const location = isHotel ? suggestHotel(hotel) : findLocationByName(name);
  return location && { lat: location.lat, lng: location.lng, sight_id: location.sight_id ?? null };
}
