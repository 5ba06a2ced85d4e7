import { and, between, desc, eq, lt, type SQL, sql } from "drizzle-orm";
import type { z } from "zod";

import { encodeDateRanges, encodeInstantRanges, listHourSlots } from "@/contract/openingRanges";
import { type Page, PAGE_SIZE } from "@/contract/paging";
import type { listPlaces, PlaceSummary } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import {
  createLiteralLimit,
  createStatementCache,
} from "@/server/infrastructure/database/preparedStatements";
import { ROWS_TO_FETCH, toPage } from "@/server/infrastructure/http/paging";
import type { Search } from "@/server/services/search/searchCondition";

import { placeSearch } from "./search";
import { type PlaceRecord, places } from "./tables";
import { IS_LISTED } from "./visibility";

/** Nearby and the map read whole boxes, so a page of a box is long. */
export const BOX_PAGE_SIZE = 2000;

type ListQuery = z.output<typeof listPlaces.query>;
type SummaryRow = PlaceSummary & { seq: number };

const SUMMARY_COLUMNS = {
  id: places.id,
  seq: places.seq,
  name: places.name,
  category: places.category,
  address: places.address,
  lat: places.lat,
  lng: places.lng,
  korean_spoken: places.korean_spoken,
  opening_hours: places.opening_hours,
  status: places.status,
  photo_url: sql<string | null>`${places.photo_urls}[1]`,
};

const IS_IN_BOX = and(
  between(places.lat, sql.placeholder("south"), sql.placeholder("north")),
  between(places.lng, sql.placeholder("west"), sql.placeholder("east")),
);

const IS_OPEN_NOW = sql`${places.open_ranges} && ${sql.placeholder("nowRanges")}::int4multirange
  and ${places.open_hour_slots} && ${sql.placeholder("nowSlots")}::smallint[]`;

function buildFilter(query: ListQuery): SQL | undefined {
  return and(
    IS_LISTED,
    query.category && eq(places.category, sql.placeholder("category")),
    query.korean_spoken && sql`${places.korean_spoken}`,
    query.department && sql`${sql.placeholder("department")} = any(${places.departments})`,
    query.open_now && IS_OPEN_NOW,
    query.open_on
      ? sql`${places.open_ranges} && ${sql.placeholder("dateRanges")}::int4multirange`
      : undefined,
    query.bbox && IS_IN_BOX,
  );
}

function getPageSize(query: ListQuery): number {
  return query.bbox ? BOX_PAGE_SIZE : PAGE_SIZE;
}

/** Each combination of filters has its own statement, so that each is planned on its own index. */
function getStatementName(query: ListQuery, searchVariant?: string): string {
  const { category, korean_spoken, department, open_now, open_on, bbox } = query;
  const filters = [category, korean_spoken, department, open_now, open_on, bbox];
  const flags = filters.map((value) => (value ? 1 : 0));
  return `places_${flags.join("")}_${searchVariant ?? "list"}`;
}

export function createPlaceLister(
  db: Database,
): (query: ListQuery, now: Date) => Promise<Page<SummaryRow>> {
  const getStatement = createStatementCache<SummaryRow>();

  function selectPlaces(query: ListQuery, now: Date, search?: Search): Promise<SummaryRow[]> {
    const { category, bbox, cursor = Number.MAX_SAFE_INTEGER } = query;
    const pageSize = getPageSize(query);
    const statement = getStatement(getStatementName(query, search?.variant), () => {
      const condition = search
        ? search.buildCondition(buildFilter(query), pageSize + 1)
        : and(buildFilter(query), lt(places.seq, sql.placeholder("cursor")));
      const select = db
        .select(SUMMARY_COLUMNS)
        .from(places)
        .where(condition)
        .orderBy(desc(places.seq))
        .limit(createLiteralLimit(pageSize + 1));
      // The best index depends on how many places are open, and only an unnamed statement is planned on every execution.
      return query.open_now && !search ? { prepare: () => select.prepare("") } : select;
    });
    const nowRanges = query.open_now && encodeInstantRanges(now);
    return statement.execute({
      ...bbox,
      category,
      cursor,
      department: query.department,
      nowRanges,
      nowSlots: nowRanges && listHourSlots(nowRanges),
      dateRanges: query.open_on && encodeDateRanges(query.open_on),
      ...search?.values,
    });
  }

  return async (query, now) => {
    const { q, category, bbox, cursor } = query;
    // A map pin cannot say which word it lacks.
    const scope = { partition: category, cursor, allowsPartial: !bbox };
    const rows = q
      ? await placeSearch.findMatches({ q, ...scope }, (search) => selectPlaces(query, now, search))
      : await selectPlaces(query, now);
    return toPage(rows, getPageSize(query));
  };
}

export async function listOwnedPlaces(
  db: Database,
  ownerId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<PlaceRecord>> {
  const rows = await db
    .select()
    .from(places)
    .where(and(eq(places.owner_id, ownerId), lt(places.seq, cursor)))
    .orderBy(desc(places.seq))
    .limit(ROWS_TO_FETCH);
  return toPage(rows);
}
