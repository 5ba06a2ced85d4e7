import type { ReactNode } from "react";

import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useForm } from "@/hooks/ui/useForm";
import { type PriceRange, priceRangeSchema } from "@/services/community/priceRange";

interface PriceRangeSheetProps {
  onApply(range: PriceRange): void;
  onClose(): void;
}

export function PriceRangeSheet({ onApply, onClose }: PriceRangeSheetProps): ReactNode {
  const form = useForm({
    initialValues: { min_price: "", max_price: "" },
    schema: priceRangeSchema,
    onSubmit: onApply,
  });
  return (
    <FormSheet title="가격" form={form} submitLabel="적용" onClose={onClose}>
      <FormField
        form={form}
        name="min_price"
        label="최저 가격 (엔)"
        placeholder="0"
        inputMode="numeric"
      />
      <FormField
        form={form}
        name="max_price"
        label="최고 가격 (엔)"
        placeholder="제한 없음"
        inputMode="numeric"
      />
    </FormSheet>
  );
}
