import { countUnreadMessages, getChat, listChats, listMessages } from "@/contract/chats";
import { listAnnouncements } from "@/contract/announcements";
import { listComments } from "@/contract/comments";
import type { Endpoint } from "@/contract/endpoint";
import { listMyMeetups } from "@/contract/meetups";
import { getMember, listMemberPosts } from "@/contract/members";
import {
  getQueueCounts,
  listHiddenTargets,
  listPlacesByStatus,
  listReportedTargets,
  listSuspendedMembers,
} from "@/contract/moderation";
import { countUnreadNotices, listNotices } from "@/contract/notices";
import {
  getPlace,
  listMyPlaces,
  listNearestPlaces,
  listPlacePins,
  listPlaces,
} from "@/contract/places";
import { getPost, listCommentedPosts, listMyPosts, listPosts } from "@/contract/posts";
import { listSavedPosts } from "@/contract/savedPosts";
import { getRecommendations, listTips } from "@/contract/recommendations";
import { getPreviousRanking, getRanking } from "@/contract/study";

/** The lists whose items are enough for the header of a place's screen. */
export const PLACE_SUMMARY_QUERIES = [listPlaces, listNearestPlaces, listMyPlaces];

export const PLACE_LIST_QUERIES = [...PLACE_SUMMARY_QUERIES, listPlacePins];

export const RECOMMENDATION_QUERIES = [getRecommendations, listTips];

export const POST_LIST_QUERIES = [
  listPosts,
  listMyPosts,
  listMemberPosts,
  listCommentedPosts,
  listSavedPosts,
  listMyMeetups,
  listAnnouncements,
];

/** The queries that hold a copy of a post. */
export const POST_QUERIES = [...POST_LIST_QUERIES, getPost];

export const CHAT_QUERIES: Endpoint[] = [listChats, countUnreadMessages, getChat, listMessages];

/** The queries to invalidate when the viewer may see other members or content, as after a block. */
export const COMMUNITY_QUERIES: Endpoint[] = [
  ...POST_QUERIES,
  ...CHAT_QUERIES,
  listComments,
  listTips,
  getMember,
  getRanking,
  getPreviousRanking,
];

/** The queries to invalidate when a notice is created. */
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
