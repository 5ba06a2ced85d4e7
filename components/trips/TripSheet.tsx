import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { DateField } from "@/components/ui/DateField";
import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { daysBetween } from "@/contract/japanTime";
import { type Trip, TRIP_LIMITS, tripFieldsSchema } from "@/contract/trips";
import { createAndOpenTrip, restoreTripIfDeleted } from "@/hooks/trips/tripActions";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { useToday } from "@/hooks/ui/useToday";
import { formatTripLength, getEndDate, type SavedTrip } from "@/services/trips/tripDays";
import { editTrip } from "@/stores/trips/trips";

const DEFAULT_TRIP = { title: "오사카 여행", day_count: 4 };

/** The form for a trip's title and dates. Without `trip`, it creates one. */
export function TripSheet({ trip, onClose }: { trip?: SavedTrip; onClose(): void }): ReactNode {
  const today = useToday();
  const initialValues: Trip = trip ?? { ...DEFAULT_TRIP, start_date: today };
  const { form } = useEditForm({
    initialValues,
    schema: tripFieldsSchema,
    onSubmit(changes, values) {
      if (trip) {
        restoreTripIfDeleted(trip);
        editTrip(trip.id, changes);
        onClose();
      } else if (createAndOpenTrip(values)) {
        onClose();
      }
    },
  });
  const { start_date, day_count } = form.values;

  return (
    <FormSheet title={trip ? "이름과 날짜 바꾸기" : "새 여행"} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="title"
        label="여행 이름"
        limit={TRIP_LIMITS.title}
        enterKeyHint="done"
      />
      <DateField
        label="가는 날"
        hint={trip && "가는 날을 바꾸면 일정 전체가 함께 옮겨져요"}
        value={start_date}
        error={form.errors.start_date}
        onChange={(date) => void form.setFieldValue("start_date", date)}
      />
      <DateField
        label="오는 날"
        hint={`${formatTripLength(day_count)} · 최대 ${TRIP_LIMITS.days}일`}
        value={getEndDate(form.values)}
        earliest={start_date}
        latest={getEndDate({ ...form.values, day_count: TRIP_LIMITS.days })}
        onChange={(date) => void form.setFieldValue("day_count", daysBetween(start_date, date) + 1)}
      />
      {trip && day_count < trip.day_count && (
        <Banner message="빠지는 날에 담아 둔 장소는 하루 일정으로 따로 남아요" />
      )}
    </FormSheet>
  );
}
