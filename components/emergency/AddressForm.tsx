import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { Banner } from "@/components/ui/Banner";
import { RestoredEditBanner } from "@/components/ui/DraftBanner";
import { FormField } from "@/components/ui/FormField";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { textField } from "@/contract/fields";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { ADDRESS_DRAFT_KEY, useHomeAddressStore } from "@/stores/emergency/homeAddress";
import { ask } from "@/stores/ui/dialogs";

const MAX_LENGTH = 200;

const addressSchema = z.object({
  address: textField({ min: 1, max: MAX_LENGTH, multiline: true }),
  pronunciation: textField({ max: MAX_LENGTH, multiline: true }),
});

const PRONUNCIATION_CONFIRMATION = {
  title: "읽는 법은 그대로 둘까요?",
  message:
    "주소만 바뀌었어요. 119에 전화할 때 이 읽는 법을 보여 드리니 새 주소와 맞는지 확인해 주세요.",
};

export function AddressForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { form, getChanges, discardDraft } = useEditForm({
    initialValues: useHomeAddressStore(),
    schema: addressSchema,
    draftKey: ADDRESS_DRAFT_KEY,
    onSubmit(changes) {
      useHomeAddressStore.setState(changes);
      onSaved();
    },
  });

  async function clearPronunciationAndSubmit(): Promise<void> {
    await form.setFieldValue("pronunciation", "");
    await form.submitForm();
  }

  function confirmAndSubmit(): void {
    const { address, pronunciation } = getChanges();
    const isPronunciationStale =
      address && pronunciation === undefined && form.values.pronunciation.trim();
    if (!isPronunciationStale) return void form.submitForm();
    ask({
      ...PRONUNCIATION_CONFIRMATION,
      choices: [
        { label: "지우고 저장", onPress: clearPronunciationAndSubmit },
        { label: "그대로 저장", onPress: form.submitForm },
      ],
    });
  }

  const fieldProps = {
    form,
    limit: MAX_LENGTH,
    multiline: true,
    autoCorrect: false,
    style: styles.field,
  };
  return (
    <Screen
      title="내 주소"
      footer={<SubmitButton form={form} label="저장" onPress={confirmAndSubmit} />}
    >
      <ScrollBody>
        <RestoredEditBanner onDiscard={discardDraft} />
        <FormField
          {...fieldProps}
          name="address"
          label="일본어 주소"
          hint="재류카드나 숙소 예약에 적힌 대로, 건물 이름과 호수까지 적어 주세요."
        />
        <FormField
          {...fieldProps}
          name="pronunciation"
          label="읽는 법 (선택)"
          hint="전화로 읽을 수 있게 한글로 적어 두세요. 예: 오사카시 나니와쿠 닛폰바시 산초메"
        />
        <Banner
          tone="muted"
          icon="lock"
          message="주소는 이 휴대폰과 휴대폰 백업에만 저장돼요. 로그아웃하면 이 휴대폰에서 지워져요."
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 88 },
});
