import { PUBLIC_PLACE_TILES, STATION_TILE } from "@/constants/places";
import { FESTIVALS } from "@/content/festivals";
import { ITINERARIES } from "@/content/itineraries";
import { getPublicPlaceDocument } from "@/content/places/placeDocument";
import { PUBLIC_PLACE_KIND_LABELS, PUBLIC_PLACES } from "@/content/places/publicPlaces";
import { STATIONS } from "@/content/places/stations";
import { SIGHTS } from "@/content/sights/sights";
import { type BundledItem, createLinkItem } from "@/services/search/bundledItem";
import { getSightArea, getSightTile, REGION_NAMES } from "@/services/sights/sights";
import { joinDetails } from "@/services/ui/format";

export function listPublicPlaceItems(): BundledItem[] {
  return PUBLIC_PLACES.map((place) => {
    const { id, kind, name_ko, name_ja, aliases, address, koreanSupport } = place;
    const detail = joinDetails(PUBLIC_PLACE_KIND_LABELS[kind], address);
    const text = getPublicPlaceDocument(place).fields.flatMap((field) => field ?? []);
    return createLinkItem(
      "publicPlace",
      `/public-places/${id}`,
      { ...PUBLIC_PLACE_TILES[kind], title: name_ko, detail },
      { names: [name_ja], aliases, text: koreanSupport?.length ? [...text, "한국어"] : text },
    );
  });
}

export function listStationItems(): BundledItem[] {
  return STATIONS.map(({ id, name_ko, name_ja, aliases, lines }) => {
    const lineNames = lines.map((line) => line.name_ko);
    const text = [...lineNames, ...lines.flatMap((line) => [line.name_ja, line.number ?? ""])];
    return createLinkItem(
      "station",
      `/stations/${id}`,
      { ...STATION_TILE, title: `${name_ko}역`, detail: joinDetails(...lineNames) },
      { names: [name_ko, name_ja, `${name_ja}駅`], aliases, text },
    );
  });
}

export function listOutingItems(): BundledItem[] {
  return [
    ...SIGHTS.map((sight) => {
      const { id, name_ko, name_ja, aliases, summary } = sight;
      const area = getSightArea(sight);
      return createLinkItem(
        "sight",
        `/sights/${id}`,
        { ...getSightTile(sight), title: name_ko, detail: summary },
        { names: [name_ja], aliases, text: [summary, area.name, REGION_NAMES[area.region]] },
      );
    }),
    ...FESTIVALS.map(({ id, name, name_ja, location, description }) =>
      createLinkItem(
        "festival",
        `/festivals/${id}`,
        { title: name, detail: location, icon: "festival", hue: "pink" },
        { names: [name_ja], text: [location, description] },
      ),
    ),
    ...ITINERARIES.map(({ id, title, area, summary, stops }) =>
      createLinkItem(
        "itinerary",
        `/itineraries/${id}`,
        { title, detail: joinDetails(area, `${stops.length}곳`), icon: "route", hue: "orange" },
        { names: [area], text: [summary, ...stops.map(({ name }) => name)] },
      ),
    ),
  ];
}
