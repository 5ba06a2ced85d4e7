import { useQueries } from "@tanstack/react-query";

import { findMeetupChange, type MeetupChange } from "@/contract/meetupStops";
import type { Plan } from "@/contract/plans";
import { getPost } from "@/contract/posts";
import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import { getFailureCode } from "@/services/api/failure";

/** A constant, so that a plan without changes keeps its memoized rows. */
const NO_CHANGES: ReadonlyMap<string, MeetupChange> = new Map();

/** Fetches the meetups that stops of `plans` were made from, and returns their changes by stop id. */
export function useMeetupChanges(plans: readonly Plan[]): ReadonlyMap<string, MeetupChange> {
  const { api } = useConnection();
  const isFocused = useDeferredFocus();
  const postIds = [
    ...new Set(plans.flatMap(({ stops }) => stops).flatMap(({ meetup }) => meetup?.post_id ?? [])),
  ];
  const queries = useQueries({
    queries: postIds.map((id) => ({
      queryKey: getQueryKey(getPost, { params: { id } }),
      queryFn: () => api.call(getPost, { params: { id } }),
      enabled: isFocused,
    })),
  });

  const changes = new Map<string, MeetupChange>();
  for (const { date, stops } of plans) {
    for (const stop of stops) {
      const query = stop.meetup && queries[postIds.indexOf(stop.meetup.post_id)];
      const post = query?.error && getFailureCode(query.error) === "not_found" ? null : query?.data;
      const change = post !== undefined && findMeetupChange(stop, date, post);
      if (change) changes.set(stop.id, change);
    }
  }
  return changes.size > 0 ? changes : NO_CHANGES;
}
