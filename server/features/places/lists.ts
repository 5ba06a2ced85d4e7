import { and, between, desc, eq, lt, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { z } from "zod";

import { encodeDateRanges, encodeInstantRanges, listHourSlots } from "@/contract/openingRanges";
import { type Page, PAGE_SIZE } from "@/contract/paging";
import type { listPlaces, PlacePin, PlaceSummary } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import {
  createLiteralLimit,
  createStatementCache,
  type Statement,
} from "@/server/infrastructure/database/preparedStatements";
import { ROWS_TO_FETCH, toPage } from "@/server/infrastructure/http/paging";
import type { Search } from "@/server/services/search/searchCondition";

import { placeSearch } from "./search";
import { type PlaceRecord, places } from "./tables";
import { IS_LISTED } from "./visibility";

/** The phone sorts an area's places itself, so it needs more of them than a screen shows. */
export const AREA_PAGE_SIZE = 100;
/** About as many 44-point markers as cover a large phone's map. */
export const PIN_PAGE_SIZE = 150;

type ListQuery = z.output<typeof listPlaces.query>;
type SummaryRow = PlaceSummary & { seq: number };
type PinRow = PlacePin & { seq: number };
type PlaceLister<Row> = (query: ListQuery, now: Date) => Promise<Page<Row>>;

const PIN_COLUMNS = {
  id: places.id,
  seq: places.seq,
  name: places.name,
  category: places.category,
  lat: places.lat,
  lng: places.lng,
};

export const SUMMARY_COLUMNS = {
  ...PIN_COLUMNS,
  address: places.address,
  korean_spoken: places.korean_spoken,
  opening_hours: places.opening_hours,
  status: places.status,
  photo_url: sql<string | null>`${places.photo_urls}[1]`,
};

const NEWEST_FIRST = desc(places.seq);

const IS_IN_BOX = and(
  between(places.lat, sql.placeholder("south"), sql.placeholder("north")),
  between(places.lng, sql.placeholder("west"), sql.placeholder("east")),
);

const IS_OPEN_NOW = sql`${places.open_ranges} && ${sql.placeholder("nowRanges")}::int4multirange
  and ${places.open_hour_slots} && ${sql.placeholder("nowSlots")}::smallint[]`;

export function buildFilter(query: ListQuery): SQL | undefined {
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

/** Returns the values of the placeholders in `buildFilter(query)`. */
export function getFilterValues(query: ListQuery, now: Date): Record<string, unknown> {
  const nowRanges = query.open_now && encodeInstantRanges(now);
  return {
    ...query.bbox,
    category: query.category,
    department: query.department,
    nowRanges,
    nowSlots: nowRanges && listHourSlots(nowRanges),
    dateRanges: query.open_on && encodeDateRanges(query.open_on),
  };
}

/** Each combination of filters has its own statement, so that each is planned on its own index. */
export function getStatementName(
  listName: string,
  query: ListQuery,
  searchVariant?: string,
): string {
  const { category, korean_spoken, department, open_now, open_on, bbox } = query;
  const filters = [category, korean_spoken, department, open_now, open_on, bbox];
  const flags = filters.map((value) => (value ? 1 : 0));
  return `${listName}_${flags.join("")}_${searchVariant ?? "list"}`;
}

interface PlaceList<Row> {
  name: string;
  getPageSize(query: ListQuery): number;
  selectRows(
    condition: SQL | undefined,
    limit: Placeholder,
  ): { prepare(name: string): Statement<Row> };
}

function createLister<Row extends PinRow>({
  name,
  getPageSize,
  selectRows,
}: PlaceList<Row>): PlaceLister<Row> {
  const getStatement = createStatementCache<Row>();

  function selectPlaces(query: ListQuery, now: Date, search?: Search): Promise<Row[]> {
    const { bbox, cursor = Number.MAX_SAFE_INTEGER } = query;
    const pageSize = getPageSize(query);
    const buildQuery = (): ReturnType<typeof selectRows> => {
      const condition = search
        ? search.buildCondition(buildFilter(query), { limit: pageSize + 1 })
        : and(buildFilter(query), lt(places.seq, sql.placeholder("cursor")));
      return selectRows(condition, createLiteralLimit(pageSize + 1));
    };
    const statement = getStatement(getStatementName(name, query, search?.variant), buildQuery, {
      // The best index depends on how many places are open or in the box.
      needsCustomPlan: Boolean(query.open_now || bbox) && !search,
    });
    return statement.execute({ ...getFilterValues(query, now), cursor, ...search?.values });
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

export function createPlaceLister(db: Database): PlaceLister<SummaryRow> {
  return createLister<SummaryRow>({
    name: "places",
    getPageSize: ({ bbox }) => (bbox ? AREA_PAGE_SIZE : PAGE_SIZE),
    selectRows: (condition, limit) =>
      db.select(SUMMARY_COLUMNS).from(places).where(condition).orderBy(NEWEST_FIRST).limit(limit),
  });
}

export function createPinLister(db: Database): PlaceLister<PinRow> {
  return createLister<PinRow>({
    name: "place_pins",
    getPageSize: () => PIN_PAGE_SIZE,
    selectRows: (condition, limit) =>
      db.select(PIN_COLUMNS).from(places).where(condition).orderBy(NEWEST_FIRST).limit(limit),
  });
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
    .orderBy(NEWEST_FIRST)
    .limit(ROWS_TO_FETCH);
  return toPage(rows);
}
