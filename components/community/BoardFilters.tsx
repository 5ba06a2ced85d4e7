import { type ReactNode, useState } from "react";

import { Chip, ChipBar } from "@/components/ui/Chip";
import { POST_WARD_NAMES } from "@/content/postWards";
import type { Board, PostFilters } from "@/contract/posts";
import { formatPriceRange, type PriceRange } from "@/services/community/priceRange";

import { PostWardSheet } from "./PostWardSheet";
import { PriceRangeSheet } from "./PriceRangeSheet";

const OPEN_LABELS: Record<Board, string> = {
  qa: "미해결 질문",
  trade: "판매 중",
  job: "모집 중",
  meetup: "다가오는 모임",
};

interface BoardFiltersProps {
  board: Board;
  filters: PostFilters;
  onChange(filters: PostFilters): void;
}

export function BoardFilters({ board, filters, onChange }: BoardFiltersProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<"ward" | "price">();
  const { open, ward_id = "", max_price } = filters;
  const priceLabel = formatPriceRange(filters);
  const closeSheet = (): void => setOpenSheet(undefined);

  function applyChanges(changes: PostFilters): void {
    closeSheet();
    onChange({ ...filters, ...changes });
  }

  function applyPriceRange(range: PriceRange): void {
    applyChanges({ min_price: range.min_price || undefined, max_price: range.max_price });
  }

  return (
    <>
      <ChipBar>
        {board !== "trade" && <Chip label="전체" selected={!open} onPress={() => onChange({})} />}
        <Chip
          label={OPEN_LABELS[board]}
          selected={!!open}
          onPress={() => applyChanges({ open: open ? undefined : "true" })}
        />
        {board === "trade" && (
          <>
            <Chip
              label="나눔만"
              selected={max_price === 0}
              onPress={() => applyPriceRange(max_price === 0 ? {} : { max_price: 0 })}
            />
            <Chip
              label={POST_WARD_NAMES.get(ward_id) ?? "지역"}
              icon="pin"
              selected={!!ward_id}
              onPress={() => setOpenSheet("ward")}
            />
            <Chip
              label={priceLabel ?? "가격"}
              icon={priceLabel ? "close" : "yen"}
              selected={!!priceLabel}
              onPress={() => (priceLabel ? applyPriceRange({}) : setOpenSheet("price"))}
            />
          </>
        )}
      </ChipBar>
      {openSheet === "ward" && (
        <PostWardSheet
          wardId={ward_id}
          emptyLabel="모든 지역"
          onPick={(wardId) => applyChanges({ ward_id: wardId || undefined })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "price" && <PriceRangeSheet onApply={applyPriceRange} onClose={closeSheet} />}
    </>
  );
}
