import { and, gt, type SQL, sql } from "drizzle-orm";
import type { z } from "zod";

import type { Page } from "@/contract/paging";
import type { listNearestPlaces, PlaceSummary } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import { createStatementCache } from "@/server/infrastructure/database/preparedStatements";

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
function buildPageCondition(query: NearestQuery): SQL {
  const pageSeqs = sql`(
    select ${places.seq} from ${places}
    where ${and(buildFilter(query), gt(DISTANCE, sql.placeholder("cursor")))}
    order by ${DISTANCE}
    fetch first ${sql.raw(String(AREA_PAGE_SIZE))} rows with ties)`;
  return sql`${places.seq} = any(array${pageSeqs})`;
}

export function createNearestLister(
  db: Database,
): (query: NearestQuery, now: Date) => Promise<Page<PlaceSummary>> {
  const getStatement = createStatementCache<NearestRow>();
  return async (query, now) => {
    const { lat, lng, cursor = -1 } = query;
    const statement = getStatement(
      getStatementName("nearest_places", query),
      () =>
        db
          .select({ ...SUMMARY_COLUMNS, distance: DISTANCE })
          .from(places)
          .where(buildPageCondition(query))
          .orderBy(DISTANCE, places.seq),
      { needsCustomPlan: true },
    );
    const items = await statement.execute({ ...getFilterValues(query, now), lat, lng, cursor });
    const isFull = items.length >= AREA_PAGE_SIZE;
    return { items, next_cursor: isFull ? String(items.at(-1)?.distance) : null };
  };
}
