import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PhotoField } from "@/components/photos/PhotoField";
import { Chip } from "@/components/ui/Chip";
import { Labelled } from "@/components/ui/Field";
import { FormField } from "@/components/ui/FormField";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { CATEGORY_TILES } from "@/constants/places";
import { GAP } from "@/constants/spacing";
import { ADDRESS_LIMIT } from "@/contract/geocoding";
import { CATEGORY_NAMES, PLACE_CATEGORIES, PLACE_LIMITS } from "@/contract/places";
import type { Form } from "@/hooks/ui/useForm";
import { getAddressHint } from "@/services/places/addressHint";
import type { PlaceDraft } from "@/services/places/placeDraft";

import { DepartmentsField } from "./DepartmentsField";
import { HoursField } from "./HoursField";
import { PinField } from "./PinField";
import { PricesField } from "./PricesField";

const LINK_FIELDS = [
  { name: "website_url", label: "홈페이지 (선택)", placeholder: "예: example.jp" },
  { name: "booking_url", label: "예약 링크 (선택)", placeholder: "예: example.jp/reserve" },
  { name: "instagram", label: "인스타그램 (선택)", placeholder: "@아이디" },
] as const;

export function PlaceFields({ form }: { form: Form<PlaceDraft> }): ReactNode {
  const { values, touched, errors, setFieldValue } = form;
  return (
    <>
      <FormField
        form={form}
        name="name"
        label="이름"
        placeholder="가게나 병원 이름"
        limit={PLACE_LIMITS.name}
      />
      <FormField
        form={form}
        name="name_ja"
        label="일본어 이름 (선택)"
        placeholder="간판에 적힌 이름"
        limit={PLACE_LIMITS.name}
        autoCorrect={false}
      />
      <Labelled label="분류" error={touched.category ? errors.category : undefined}>
        <Inline wrap gap={GAP.sm}>
          {PLACE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={CATEGORY_NAMES[category]}
              icon={CATEGORY_TILES[category].icon}
              selected={category === values.category}
              onPress={() => setFieldValue("category", category)}
            />
          ))}
        </Inline>
      </Labelled>
      {values.category === "hospital" && (
        <DepartmentsField
          value={values.departments}
          onChange={(departments) => setFieldValue("departments", departments)}
        />
      )}
      <FormField
        form={form}
        name="address"
        label="주소"
        placeholder="예: 中央区西心斎橋2-3-4"
        hint={getAddressHint(form.values.address)}
        limit={ADDRESS_LIMIT}
        autoCorrect={false}
      />
      <PinField form={form} />
      <FormField
        form={form}
        name="phone"
        label="전화번호 (선택)"
        placeholder="예: 06-1234-5678"
        inputMode="tel"
      />
      <HoursField
        value={values.opening_hours}
        onChange={(hours) => setFieldValue("opening_hours", hours)}
      />
      <FormField
        form={form}
        name="hours_text"
        label="영업시간 메모 (선택)"
        placeholder="예: 라스트 오더 21:30, 둘째 월요일 휴무"
        limit={PLACE_LIMITS.hours_text}
        multiline
        style={styles.hours}
      />
      <RowGroup>
        <SwitchRow
          title="한국어가 통해요"
          isOn={values.korean_spoken}
          onChange={(isOn) => setFieldValue("korean_spoken", isOn)}
        />
      </RowGroup>
      <FormField
        form={form}
        name="description"
        label="소개 (선택)"
        placeholder="대표 메뉴나 예약 방법처럼 가기 전에 알면 좋은 내용"
        limit={PLACE_LIMITS.description}
        multiline
      />
      <PricesField value={values.prices} onChange={(prices) => setFieldValue("prices", prices)} />
      {LINK_FIELDS.map((field) => (
        <FormField
          key={field.name}
          form={form}
          {...field}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
      <PhotoField form={form} name="photo_urls" />
    </>
  );
}

const styles = StyleSheet.create({
  hours: { minHeight: 76 },
});
