import { memo, type ReactNode } from "react";

import { DeadlineRow } from "@/components/checklists/DeadlineRow";
import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { CollectionRow } from "@/components/waste/CollectionRow";
import { addDays, daysBetween, inJapan, japanDate } from "@/contract/japanTime";
import { useDeadlines } from "@/hooks/checklists/useDeadlines";
import { useNextMeetup } from "@/hooks/community/useNextMeetup";
import { useDailyReview } from "@/hooks/learn/useDailyReview";
import { useTodayPlan } from "@/hooks/planner/useTodayPlan";
import { useToday } from "@/hooks/ui/useToday";
import { usePutOutDate } from "@/hooks/waste/usePutOutDate";
import { selectHomeDeadlines } from "@/services/home/homeDeadlines";
import { joinDetails } from "@/services/ui/format";
import { listCollections } from "@/services/waste/collectionDays";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";

const MAX_ROW_COUNT = 3;
/** Indexed by the number of days from today. A later meetup has no row. */
const DAY_LABELS = ["오늘", "내일"];

function usePlanRows(): ReactNode[] {
  const todayPlan = useTodayPlan();
  if (!todayPlan) return [];
  const { plan, nextStop, meetupMessage } = todayPlan;
  const nextStopText = nextStop && joinDetails("다음 장소", nextStop.time, nextStop.name);
  return [
    <LinkRow
      key="plan"
      small
      icon="calendar"
      hue="orange"
      title={plan.title}
      detail={nextStopText ?? meetupMessage ?? "오늘 일정"}
      href={`/plan/${plan.id}`}
    />,
  ];
}

function useDeadlineRows(): ReactNode[] {
  const { stepDeadlines, cardDeadline } = useDeadlines();
  return selectHomeDeadlines(stepDeadlines, cardDeadline).map((deadline) => (
    <DeadlineRow key={deadline.title} deadline={deadline} />
  ));
}

function useMeetupRows(): ReactNode[] {
  const meetup = useNextMeetup();
  const today = useToday();
  if (!meetup?.meet_at) return [];
  const dayLabel = DAY_LABELS[daysBetween(today, japanDate(meetup.meet_at))];
  if (!dayLabel) return [];
  const time = inJapan(meetup.meet_at).format("HH:mm");
  return [
    <LinkRow
      key="meetup"
      small
      icon="people"
      hue="green"
      title={meetup.title}
      detail={joinDetails(`${dayLabel} ${time} 모임`, meetup.meet_place)}
      href={`/post/${meetup.id}`}
    />,
  ];
}

function useWasteRows(): ReactNode[] {
  const weekdaysByStream = useCollectionDayStore((state) => state.weekdaysByStream);
  const tomorrow = addDays(useToday(), 1);
  return listCollections(weekdaysByStream, usePutOutDate(), 2)
    .filter(({ date }) => date <= tomorrow)
    .map((collection) => <CollectionRow key={collection.date} small collection={collection} />);
}

function useReviewRows(): ReactNode[] {
  const dueWordCount = useDailyReview()?.dueWordIds.length;
  if (!dueWordCount) return [];
  return [
    <LinkRow
      key="review"
      small
      icon="study"
      hue="blue"
      title="오늘의 복습"
      detail={`복습할 단어 ${dueWordCount}개`}
      href="/quiz?review=true"
    />,
  ];
}

/** What concerns the user today, most important first. Renders nothing when nothing does. */
export const TodayRows = memo(function TodayRows(): ReactNode {
  const rows = [
    ...usePlanRows(),
    ...useDeadlineRows(),
    ...useMeetupRows(),
    ...useWasteRows(),
    ...useReviewRows(),
  ];
  return rows.length > 0 && <RowGroup>{rows.slice(0, MAX_ROW_COUNT)}</RowGroup>;
});
