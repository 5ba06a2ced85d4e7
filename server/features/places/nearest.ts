import { and, gt, sql } from "drizzle-orm";
import type { z } from "zod";

import type { Page } from "@/contract/paging";
import type { listNearestPlaces, PlaceSummary } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import {
  createStatementCache,
  type Statement,
} from "@/server/infrastructure/database/preparedStatements";

import {
  AREA_PAGE_SIZE,
  buildFilter,
  getFilterValues,
  getStatementName,
  SUMMARY_COLUMNS,
} from "./lists";
import { places, projectPosition } from "./tables";

type NearestQuery = z.output<typeof listNearestPlaces.query>;
type NearestRow = PlaceSummary & { distance: number };

const ORIGIN = projectPosition({ lat: sql.placeholder("lat"), lng: sql.placeholder("lng") });
const DISTANCE = sql<number>`(${projectPosition(places)} <-> ${ORIGIN})`;

/** The cursor is a distance, so a page includes every place at the distance of its last one. */
function preparePageQuery(db: Database, query: NearestQuery): Statement<NearestRow> {
  const pageSeqs = sql`(
    select ${places.seq} from ${places}
    where ${and(buildFilter(query), gt(DISTANCE, sql.placeholder("cursor")))}
    order by ${DISTANCE}
    fetch first ${sql.raw(String(AREA_PAGE_SIZE))} rows with ties)`;
  // An unnamed statement is planned for each execution, on the index that suits its filters' values.
  return db
    .select({ ...SUMMARY_COLUMNS, distance: DISTANCE })
    .from(places)
    .where(sql`${places.seq} = any(array${pageSeqs})`)
    .orderBy(DISTANCE, places.seq)
    .prepare("");
}

export function createNearestLister(
  db: Database,
): (query: NearestQuery, now: Date) => Promise<Page<PlaceSummary>> {
  const getStatement = createStatementCache<NearestRow>();
  return async (query, now) => {
    const { lat, lng, cursor = -1 } = query;
    const statement = getStatement(getStatementName("nearest_places", query), () => ({
      prepare: () => preparePageQuery(db, query),
    }));
    const items = await statement.execute({ ...getFilterValues(query, now), lat, lng, cursor });
    const isFull = items.length >= AREA_PAGE_SIZE;
    return { items, next_cursor: isFull ? String(items.at(-1)?.distance) : null };
  };
}
