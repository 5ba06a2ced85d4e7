import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Labelled } from "@/components/ui/Field";
import { FieldError, Footnote } from "@/components/ui/Footnote";
import { FormSheet } from "@/components/ui/FormSheet";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Segments } from "@/components/ui/Segments";
import { DAY_LABELS, formatHours, SPECIAL_DAYS } from "@/contract/hoursFormat";
import type { OpeningHours } from "@/contract/openingHours";
import { useForm } from "@/hooks/ui/useForm";
import {
  createHoursDraft,
  DEFAULT_RANGE,
  hoursDraftSchema,
  type Schedule,
  SCHEDULE_DAYS,
  type SpecialDayRule,
  toggleScheduleDay,
} from "@/services/places/hoursDraft";

import { ScheduleFields } from "./ScheduleFields";

const RULE_LABELS: Record<SpecialDayRule, string> = {
  closed: "쉬어요",
  regular: "평소대로",
  unknown: "몰라요",
};

interface HoursFieldProps {
  value: OpeningHours | null;
  onChange(value: OpeningHours | null): void;
}

function HoursSheet({
  value,
  onChange,
  onClose,
}: HoursFieldProps & { onClose(): void }): ReactNode {
  const form = useForm({
    initialValues: createHoursDraft(value),
    schema: hoursDraftSchema,
    onSubmit(hours) {
      onChange(hours);
      onClose();
    },
  });
  const { schedules } = form.values;
  const setSchedules = (next: Schedule[]): void => void form.setFieldValue("schedules", next);
  const unscheduledDays = SPECIAL_DAYS.filter(
    (day) => !schedules.some(({ days }) => days.includes(day)),
  );

  return (
    <FormSheet title="영업시간" submitLabel="완료" form={form} onClose={onClose}>
      {schedules.map((schedule, index) => (
        <ScheduleFields
          key={index}
          schedule={schedule}
          onToggleDay={(day) => setSchedules(toggleScheduleDay(schedules, index, day))}
          onChangeRanges={(ranges) =>
            setSchedules(
              schedules.map((other) => (other === schedule ? { ...other, ranges } : other)),
            )
          }
          onRemove={
            schedules.length > 1
              ? () => setSchedules(schedules.filter((other) => other !== schedule))
              : undefined
          }
        />
      ))}
      {schedules.length < SCHEDULE_DAYS.length && (
        <Button
          kind="soft"
          icon="add"
          label="시간이 다른 요일 추가"
          onPress={() => setSchedules([...schedules, { days: [], ranges: [DEFAULT_RANGE] }])}
        />
      )}
      <Footnote>
        고르지 않은 요일은 휴무예요. 24시간 연다면 두 시간을 모두 00:00으로 맞춰 주세요.
      </Footnote>
      {unscheduledDays.map((day) => (
        <Labelled
          key={day}
          label={DAY_LABELS[day]}
          hint={day === "year_end" ? "12월 29일–1월 3일" : undefined}
        >
          <Segments
            labels={RULE_LABELS}
            value={form.values[day]}
            onChange={(rule) => form.setFieldValue(day, rule)}
          />
        </Labelled>
      ))}
      {form.submitCount > 0 && <FieldError message={form.getFieldMeta("schedules").error} />}
    </FormSheet>
  );
}

export function HoursField({ value, onChange }: HoursFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Labelled label="요일별 영업시간 (선택)" hint="넣어 두면 목록에 ‘영업 중’이 표시돼요">
      <RowGroup>
        <Row
          title={value ? "영업시간 바꾸기" : "영업시간 넣기"}
          detail={value ? formatHours(value) : undefined}
          ink="tint"
          leading={<Icon name="clock" />}
          onPress={() => setIsSheetOpen(true)}
        />
        {value && (
          <Row
            title="영업시간 지우기"
            ink="danger"
            trailing={null}
            onPress={() => onChange(null)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <HoursSheet value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Labelled>
  );
}
