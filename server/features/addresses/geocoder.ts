import { and, type Column, desc, type SQL, sql } from "drizzle-orm";

import type { Point } from "@/contract/geography";
import type { Database } from "@/server/infrastructure/database/connection";

import { parseAddress, type ParsedAddress } from "./parser";
import { addressPoints } from "./tables";

const DEFAULT_CITY = "大阪市";
const MAX_TOWN_NAME_LENGTH = 24;

type AddressRow = typeof addressPoints.$inferSelect;

/** Resolves to null when the town in `address` is unknown or ambiguous. */
export type Geocoder = (address: string) => Promise<Point | null>;

/** An address may give `city` (大阪市中央区, 泉南郡岬町) in full, by either half, or not at all. */
function listCitySpellings(city: string): string[] {
  const halves = /^(.+?[市郡])(.+)$/.exec(city)?.slice(1) ?? [];
  return [city, ...halves, ""];
}

function listSuffixes(text: string): string[] {
  return Array.from({ length: text.length }, (_, index) => text.slice(index));
}

/** Returns the first of `matches`, preferring DEFAULT_CITY, or null if they span cities or wards. */
function selectUnambiguousPoint(matches: AddressRow[]): Point | null {
  const defaultCityMatches = matches.filter(({ city }) => city.startsWith(DEFAULT_CITY));
  const [first, ...others] = defaultCityMatches.length > 0 ? defaultCityMatches : matches;
  if (!first || others.some(({ city }) => city !== first.city)) return null;
  return { lat: first.lat, lng: first.lng };
}

function findMatches(candidates: AddressRow[], { name, numberings }: ParsedAddress): AddressRow[] {
  const nameMatches = candidates.filter(({ city, town }) =>
    listCitySpellings(city).some((spelling) => spelling + town === name),
  );
  return numberings.flatMap(({ chome, block }) =>
    nameMatches.filter((row) => row.chome === chome && [block, ""].includes(row.block)),
  );
}

/** The coordinate of a town's own point or, if it has none, of the centroid of its blocks. */
function aggregateTownCoordinate(coordinate: Column): SQL<number> {
  return sql`coalesce(
    min(${coordinate}) filter (where ${addressPoints.block} = ''),
    round(avg(${coordinate})::numeric, 6))`;
}

export function createGeocoder(db: Database): Geocoder {
  const isInCandidateTown = and(
    sql`${addressPoints.town} = any(${sql.placeholder("towns")})`,
    sql`${addressPoints.chome} = any(${sql.placeholder("chomes")})`,
  );
  const townPoints = db
    .select({
      town: addressPoints.town,
      chome: addressPoints.chome,
      block: sql<string>`''`,
      city: addressPoints.city,
      lat: aggregateTownCoordinate(addressPoints.lat),
      lng: aggregateTownCoordinate(addressPoints.lng),
    })
    .from(addressPoints)
    .where(isInCandidateTown)
    .groupBy(addressPoints.town, addressPoints.chome, addressPoints.city);
  const candidateQuery = db
    .select()
    .from(addressPoints)
    .where(and(isInCandidateTown, sql`${addressPoints.block} = any(${sql.placeholder("blocks")})`))
    .unionAll(townPoints)
    // Sorts a block's row before its town's row, whose `block` is empty.
    .orderBy(desc(addressPoints.block))
    .prepare("address_candidates");

  return async (address) => {
    const interpretations = parseAddress(address);
    const numberings = interpretations.flatMap((parsed) => parsed.numberings);
    // The boundary between city and town in a name is unknown, so every suffix is a candidate.
    const towns = interpretations.flatMap(({ name }) =>
      listSuffixes(name.slice(-MAX_TOWN_NAME_LENGTH)),
    );
    const candidates = await candidateQuery.execute({
      towns: [...new Set(towns)],
      chomes: numberings.map(({ chome }) => chome),
      blocks: numberings.map(({ block }) => block),
    });
    const matchLists = interpretations.map((parsed) => findMatches(candidates, parsed));
    return selectUnambiguousPoint(matchLists.find(({ length }) => length > 0) ?? []);
  };
}
