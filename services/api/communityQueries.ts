import { listComments } from "@/contract/comments";
import type { Endpoint } from "@/contract/endpoint";
import { getPost, listMyPosts, listPosts } from "@/contract/posts";

export const POST_LIST_QUERIES: Endpoint[] = [listPosts, listMyPosts];

/** The queries to invalidate after a mutation of a post, comment or block. */
export const COMMUNITY_QUERIES: Endpoint[] = [...POST_LIST_QUERIES, getPost, listComments];
