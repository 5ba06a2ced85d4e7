import { getPlace, listPlaces, type Place } from "@/contract/places";
import { type Board, listPosts, type PostSummary } from "@/contract/posts";
import type { MemberCaller } from "@/dev/server/callers";

export async function findListing(member: MemberCaller, name: string): Promise<Place> {
  const { items } = await member.call(listPlaces, { query: { q: name } });
  const listing = items.find((item) => item.name === name);
  if (!listing) throw new Error(`No sample listing has the name "${name}"`);
  return member.call(getPlace, { params: { id: listing.id } });
}

export async function findNewestPost(author: MemberCaller, board: Board): Promise<PostSummary> {
  const { items } = await author.call(listPosts, { query: { board } });
  const post = items.find(({ author_id }) => author_id === author.id);
  if (!post) throw new Error(`No sample post by ${author.email} is on the board "${board}"`);
  return post;
}
