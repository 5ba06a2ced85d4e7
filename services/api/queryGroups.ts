import { listComments } from "@/contract/comments";
import type { Endpoint } from "@/contract/endpoint";
import {
  getQueueCounts,
  listHiddenTargets,
  listPlacesByStatus,
  listReportedTargets,
  listSuspendedMembers,
} from "@/contract/moderation";
import { countUnreadNotices, listNotices } from "@/contract/notices";
import { getPlace, listMyPlaces, listPlaces } from "@/contract/places";
import { getPost, listMyPosts, listPosts } from "@/contract/posts";

export const PLACE_LIST_QUERIES: Endpoint[] = [listPlaces, listMyPlaces];

export const POST_LIST_QUERIES: Endpoint[] = [listPosts, listMyPosts];

/** The queries to invalidate after a mutation of a post, comment or block. */
export const COMMUNITY_QUERIES: Endpoint[] = [...POST_LIST_QUERIES, getPost, listComments];

/** The queries to invalidate when a notice is created or marked as read. */
export const INBOX_QUERIES: Endpoint[] = [listNotices, countUnreadNotices];

/** The queries to invalidate after a moderator's action. */
export const MODERATION_QUERIES: Endpoint[] = [
  getQueueCounts,
  listReportedTargets,
  listHiddenTargets,
  listPlacesByStatus,
  listSuspendedMembers,
  getPlace,
  ...PLACE_LIST_QUERIES,
  ...COMMUNITY_QUERIES,
];
