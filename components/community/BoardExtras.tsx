import type { ReactNode } from "react";

import { DateField } from "@/components/ui/DateField";
import { FormField } from "@/components/ui/FormField";
import { TimeField } from "@/components/ui/TimeField";
import type { Form } from "@/hooks/ui/useForm";
import { useToday } from "@/hooks/ui/useToday";
import type { PostDraft } from "@/services/community/postDraft";

import { WorkNotice } from "./WorkNotice";

/** The form fields specific to `form.values.board`. */
export function BoardExtras({ form }: { form: Form<PostDraft> }): ReactNode {
  const today = useToday();
  switch (form.values.board) {
    case "qa":
      return null;
    case "trade":
      return (
        <FormField
          form={form}
          name="price_yen"
          label="가격 (엔)"
          placeholder="나눔이면 0"
          inputMode="numeric"
        />
      );
    case "job":
      return (
        <>
          <FormField
            form={form}
            name="wage_text"
            label="급여"
            placeholder="예: 시급 1,300엔, 교통비 별도"
          />
          <WorkNotice />
        </>
      );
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
        </>
      );
  }
}
