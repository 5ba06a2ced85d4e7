import type { Endpoint } from "@/contract/endpoint";
import {
  getQueueCounts,
  listHiddenTargets,
  listPlacesByStatus,
  listReportedTargets,
  listSuspendedMembers,
} from "@/contract/moderation";
import { getPlace, PLACE_LISTS } from "@/contract/places";

import { COMMUNITY_QUERIES } from "./communityQueries";

/** The queries to invalidate after a moderator's action. */
export const MODERATION_QUERIES: Endpoint[] = [
  getQueueCounts,
  listReportedTargets,
  listHiddenTargets,
  listPlacesByStatus,
  listSuspendedMembers,
  getPlace,
  ...PLACE_LISTS,
  ...COMMUNITY_QUERIES,
];
