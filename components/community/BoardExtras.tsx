import type { ReactNode } from "react";

import { DateField } from "@/components/ui/DateField";
import { FormField } from "@/components/ui/FormField";
import { PickerField } from "@/components/ui/PickerField";
import { TimeField } from "@/components/ui/TimeField";
import { POST_WARD_NAMES } from "@/content/postWards";
import type { Form } from "@/hooks/ui/useForm";
import { useToday } from "@/hooks/ui/useToday";
import type { PostDraft } from "@/services/community/postDraft";

import { JobFields } from "./JobFields";
import { PostWardSheet } from "./PostWardSheet";

/** The form fields specific to `form.values.board`. */
export function BoardExtras({ form }: { form: Form<PostDraft> }): ReactNode {
  const today = useToday();
  switch (form.values.board) {
    case "qa":
      return null;
    case "trade":
      return (
        <>
          <FormField
            form={form}
            name="price_yen"
            label="가격 (엔)"
            placeholder="나눔이면 0"
            inputMode="numeric"
          />
          <PickerField
            label="거래 지역 (선택)"
            icon="pin"
            formattedValue={POST_WARD_NAMES.get(form.values.ward_id) ?? null}
            error={form.errors.ward_id}
            onChange={(wardId) => void form.setFieldValue("ward_id", wardId)}
            renderPicker={({ onPick, onCancel }) => (
              <PostWardSheet
                wardId={form.values.ward_id}
                emptyLabel="정하지 않음"
                onPick={onPick}
                onClose={onCancel}
              />
            )}
          />
        </>
      );
    case "job":
      return <JobFields form={form} />;
    case "meetup":
      return (
        <>
          <DateField
            label="날짜"
            value={form.values.meet_date}
            earliest={today}
            error={form.touched.meet_date ? form.errors.meet_date : undefined}
            onChange={(date) => void form.setFieldValue("meet_date", date)}
          />
          <TimeField
            label="시간"
            value={form.values.meet_at}
            error={form.touched.meet_at ? form.errors.meet_at : undefined}
            onChange={(time) => void form.setFieldValue("meet_at", time)}
          />
          <FormField
            form={form}
            name="meet_place"
            label="장소"
            placeholder="예: 난바역 14번 출구"
          />
          <FormField
            form={form}
            name="capacity"
            label="정원 (선택)"
            placeholder="제한 없음"
            hint="나를 뺀 인원이에요. 정원이 차면 대기 신청을 받아요"
            inputMode="numeric"
          />
        </>
      );
  }
}
