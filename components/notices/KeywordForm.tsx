import { type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { FormField } from "@/components/ui/FormField";
import {
  addKeyword,
  KEYWORD_LENGTH,
  type KeywordAlert,
  listKeywords,
  MAX_KEYWORDS,
} from "@/contract/keywords";
import { matchKey } from "@/contract/matching";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useForm } from "@/hooks/ui/useForm";

const SUGGESTIONS = ["나눔", "냉장고", "자전거", "아르바이트", "셰어하우스", "귀국 정리"];
/** A comma outside a number. As one keyword, a list would match only posts that have every item. */
const LIST_SEPARATOR = /[,，、](?!\d{3})./;

interface KeywordFormProps {
  alerts: KeywordAlert[];
  onAdded(): void;
}

export function KeywordForm({ alerts, onAdded }: KeywordFormProps): ReactNode {
  const options = { refreshes: [listKeywords], onSuccess: onAdded };
  const formMutation = useApiMutation(addKeyword, { ...options, quiet: true });
  const suggestionMutation = useApiMutation(addKeyword, options);
  const isNew = (keyword: string): boolean =>
    !alerts.some((alert) => matchKey(alert.keyword) === matchKey(keyword));

  const form = useForm({
    initialValues: { keyword: "" },
    schema: addKeyword.body.extend({
      keyword: addKeyword.body.shape.keyword
        .refine(
          (keyword) => !LIST_SEPARATOR.test(keyword),
          "키워드는 쉼표 없이 하나씩 추가해 주세요",
        )
        .refine(isNew, "이미 등록한 키워드예요"),
    }),
    errorFields: { too_many_keywords: "keyword" },
    async onSubmit(body) {
      // Commits the IME composition, whose last syllable would otherwise reappear after the reset.
      Keyboard.dismiss();
      await formMutation.mutateAsync({ body });
      form.resetForm();
    },
  });

  // Deleting a keyword outdates the errors about the limit and about a duplicate.
  const { validateForm } = form;
  useEffect(() => {
    void validateForm();
  }, [alerts.length, validateForm]);

  const suggestions = alerts.length < MAX_KEYWORDS ? SUGGESTIONS.filter(isNew) : [];
  return (
    <>
      <FormField
        form={form}
        name="keyword"
        label="키워드"
        placeholder="예: 세탁기"
        hint="이 말이 들어간 새 글이 올라오면 알려 드려요"
        limit={KEYWORD_LENGTH.max}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        trailing={<Button label="추가" busy={form.isSubmitting} onPress={form.submitForm} />}
      />
      <Banner tone="danger" message={form.status} />
      {suggestions.length > 0 && (
        <ChipBar>
          {suggestions.map((keyword) => (
            <Chip
              key={keyword}
              icon="add"
              label={keyword}
              onPress={() => suggestionMutation.mutate({ body: { keyword } })}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
