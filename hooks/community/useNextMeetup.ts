import { MINUTE_MS } from "@/contract/japanTime";
import { listMyMeetups } from "@/contract/meetups";
import type { PostSummary } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { isUpcomingMeetup } from "@/services/community/meetups";

/** The soonest meetup that the member hosts or attends. A guest causes no request. */
export function useNextMeetup(): PostSummary | undefined {
  const isSignedIn = !!useAccount();
  const { data } = useApiQuery(
    listMyMeetups,
    {},
    { enabled: isSignedIn, staleTime: 5 * MINUTE_MS },
  );
  if (!isSignedIn) return undefined;
  return data?.items.find((meetup) => meetup.attendance !== "waiting" && isUpcomingMeetup(meetup));
}
