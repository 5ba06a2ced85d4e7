import { getStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Footnote } from "@/components/ui/Footnote";
import { MAX_ALERT_LENGTH, readAlert } from "@/services/disaster/alertReader";
import { formatNumber } from "@/services/ui/format";
import { showToast } from "@/stores/ui/toast";

import { AlertResult } from "./AlertResult";

interface PastedAlertProps {
  text: string;
  onChange(text: string): void;
}

export function PastedAlert({ text, onChange }: PastedAlertProps): ReactNode {
  const hasText = text.trim() !== "";
  const isTooLong = text.length > MAX_ALERT_LENGTH;

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await getStringAsync().catch(() => "");
    if (!clipboardText.trim()) return showToast("붙여 넣을 글이 없어요. ‘단어 고르기’를 써 보세요");
    Keyboard.dismiss();
    onChange(clipboardText);
  }

  return (
    <>
      <Field
        label="일본어 알림"
        hint={
          hasText
            ? undefined
            : "알림을 하나씩 붙여 넣으세요. 복사가 안 되면 ‘단어 고르기’를 누르세요."
        }
        error={
          isTooLong
            ? `${formatNumber(MAX_ALERT_LENGTH)}자까지 읽을 수 있어요. 알림 하나만 붙여 넣어 주세요.`
            : undefined
        }
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={onChange}
        style={styles.field}
      />
      <Button
        kind={hasText ? "soft" : "filled"}
        small={hasText}
        icon="copy"
        label="복사한 알림 붙여 넣기"
        onPress={pasteClipboard}
      />
      <Footnote>번역이 아니라 아는 용어만 풀이해요. 대상 지역과 시각은 읽지 못해요.</Footnote>
      {hasText && !isTooLong && <AlertResult reading={readAlert(text)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 96, maxHeight: 120 },
});
