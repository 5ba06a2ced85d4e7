import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Chip } from "@/components/ui/Chip";
import { Labelled } from "@/components/ui/Field";
import { Footnote } from "@/components/ui/Footnote";
import { FormField } from "@/components/ui/FormField";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { listMyPlaces, type Place } from "@/contract/places";
import { JOB_FIELD_LABELS, JOB_FIELDS, type JobField } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiPages } from "@/hooks/api/useApiPages";
import type { Form } from "@/hooks/ui/useForm";
import { linkJobPlace } from "@/services/community/jobPlace";
import type { PostDraft } from "@/services/community/postDraft";
import { getWageWarning } from "@/services/community/wage";

import { WorkNotice } from "./WorkNotice";

const PLACEHOLDERS: Record<JobField, string> = {
  job_duties: "예: 홀 서빙과 계산",
  workplace: "예: 쓰루하시역 앞 본점",
  employer_name: "회사나 가게의 정식 이름",
  employer_address: "번지와 건물 이름까지",
  employer_contact: "전화번호, 이메일 또는 지원 링크",
};

/** Renders nothing for a member without a verified place. */
function PlaceLinkField({ form }: { form: Form<PostDraft> }): ReactNode {
  const { data = [] } = useApiPages(listMyPlaces, { query: {} }, { enabled: !!useAccount() });
  const { values } = form;
  const verifiedPlaces = data.filter(({ status }) => status === "verified");
  const linkedPlace = verifiedPlaces.find(({ id }) => id === values.place_id);
  const isLinkUnlisted = !!values.place_id && !linkedPlace;
  if (verifiedPlaces.length === 0 && !isLinkUnlisted) return null;

  const unlinkPlace = (): void => void form.setFieldValue("place_id", "");

  function linkPlace(place: Place): void {
    void form.setValues(linkJobPlace(values, place, linkedPlace));
  }

  return (
    <Labelled
      label="내 장소 연결 (선택)"
      hint="고르면 아래의 빈칸을 장소 정보로 채워요"
      error={form.errors.place_id}
    >
      <Inline gap={GAP.sm} wrap>
        {isLinkUnlisted && <Chip label="연결 해제" icon="close" onPress={unlinkPlace} />}
        {verifiedPlaces.map((place) => (
          <Chip
            key={place.id}
            label={place.name}
            icon="verified"
            selected={place.id === values.place_id}
            onPress={() => (place.id === values.place_id ? unlinkPlace() : linkPlace(place))}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

export function JobFields({ form }: { form: Form<PostDraft> }): ReactNode {
  const wageWarning = getWageWarning(form.values.wage_text);
  return (
    <>
      <FormField
        form={form}
        name="wage_text"
        label="급여"
        placeholder="예: 시급 1,300엔, 교통비 별도"
      />
      {wageWarning ? <Banner tone="warning" icon="alert" message={wageWarning} /> : <WorkNotice />}
      <PlaceLinkField form={form} />
      <Footnote>
        급여와 아래 다섯 가지는 일본 직업안정법에 따라 꼭 적어야 하고, 누구나 볼 수 있어요.
      </Footnote>
      {JOB_FIELDS.map((name) => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={JOB_FIELD_LABELS[name]}
          placeholder={PLACEHOLDERS[name]}
        />
      ))}
    </>
  );
}
