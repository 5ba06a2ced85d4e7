import type { EndpointInput } from "@/contract/endpoint";
import { countUnreadNotices, listNotices, markNoticesRead, type Notice } from "@/contract/notices";
import { type ApiMutation, useApiMutation } from "@/hooks/api/useApiMutation";
import { updateList } from "@/services/api/cacheUpdates";

type NoticeFilter = Omit<EndpointInput<typeof markNoticesRead>["body"], "min_age_ms">;

function matchesFilter(notice: Notice, filter: NoticeFilter): boolean {
  const fieldNames = Object.keys(filter) as (keyof NoticeFilter)[];
  return fieldNames.every((name) => notice[name] === filter[name]);
}

export function useMarkNoticesRead({ quiet = false } = {}): ApiMutation<typeof markNoticesRead> {
  return useApiMutation(markNoticesRead, {
    quiet,
    optimisticUpdate: ({ body: { min_age_ms, ...filter } }) =>
      updateList(listNotices, { query: {} }, (notices) =>
        notices.map((notice) =>
          matchesFilter(notice, filter) ? { ...notice, read: true } : notice,
        ),
      ),
    refreshes: [countUnreadNotices],
  });
}
