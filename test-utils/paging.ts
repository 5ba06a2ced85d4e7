import type { Caller } from "@/dev/server/callers";

/** Follows `next_cursor` to the last page of `endpoint`, and returns the items of all pages. */
export async function fetchAllPages(viewer: Caller, endpoint, { params, query } = {}) {
  let page = await viewer.call(endpoint, { params, query });
  const items = [...page.items];
  while (page.next_cursor) {
    page = await viewer.call(endpoint, { params, query: { ...query, cursor: page.next_cursor } });
    items.push(...page.items);
  }
  return items;
}
