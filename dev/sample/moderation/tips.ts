import { listTips, recommendPlace } from "@/contract/recommendations";
import { findListing } from "@/dev/sample/lookups";
import type { MemberCaller } from "@/dev/server/callers";

/** Adds `tip` to the listing `listingName`, and returns the tip's id. */
export async function createTip(
  author: MemberCaller,
  listingName: string,
  tip: string,
): Promise<string> {
  const params = { id: (await findListing(author, listingName)).id };
  await author.call(recommendPlace, { params, body: { tip } });
  const [newestTip] = (await author.call(listTips, { params, query: {} })).items;
  if (!newestTip) throw new Error(`The sample listing "${listingName}" has no tip`);
  return newestTip.id;
}
