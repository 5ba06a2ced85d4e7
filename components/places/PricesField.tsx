import { type ReactNode, useState } from "react";
import { z } from "zod";

import { Labelled } from "@/components/ui/Field";
import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { readAmount } from "@/contract/fields";
import { PRICE_LIMITS, type PriceItem, priceItemField } from "@/contract/placeFields";
import { useForm } from "@/hooks/ui/useForm";
import { formatPrice } from "@/services/places/placeFormat";

const priceFormSchema = priceItemField.extend({
  yen: z
    .string()
    .transform((text) => readAmount(text, "JPY"))
    .pipe(priceItemField.shape.yen),
});

interface PriceSheetProps {
  item?: PriceItem;
  onSubmit(item: PriceItem): void;
  onClose(): void;
}

function PriceSheet({ item, onSubmit, onClose }: PriceSheetProps): ReactNode {
  const form = useForm({
    initialValues: { name: item?.name ?? "", yen: String(item?.yen ?? "") },
    schema: priceFormSchema,
    onSubmit,
  });
  return (
    <FormSheet title="가격" submitLabel="완료" form={form} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label="메뉴나 서비스"
        placeholder="예: 커트"
        limit={PRICE_LIMITS.name}
      />
      <FormField
        form={form}
        name="yen"
        label="가격 (엔)"
        placeholder="예: 4,400"
        inputMode="numeric"
      />
    </FormSheet>
  );
}

interface PricesFieldProps {
  value: PriceItem[];
  onChange(value: PriceItem[]): void;
}

export function PricesField({ value, onChange }: PricesFieldProps): ReactNode {
  /** Equals `value.length` for a new item. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceItem(index: number, ...replacement: PriceItem[]): void {
    onChange([...value.slice(0, index), ...replacement, ...value.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Labelled label="가격표 (선택)">
      <RowGroup>
        {value.map(({ name, yen }, index) => (
          <Row
            key={index}
            title={name}
            value={formatPrice(yen)}
            trailing={
              <IconButton
                icon="closeCircle"
                ink="muted"
                size={22}
                label={`${name} 삭제`}
                onPress={() => replaceItem(index)}
              />
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {value.length < PRICE_LIMITS.itemCount && (
          <Row
            title="가격 추가"
            ink="tint"
            leading={<Icon name="add" />}
            onPress={() => setEditedIndex(value.length)}
          />
        )}
      </RowGroup>
      {editedIndex !== null && (
        <PriceSheet
          item={value[editedIndex]}
          onSubmit={(item) => replaceItem(editedIndex, item)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Labelled>
  );
}
