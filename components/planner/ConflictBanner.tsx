import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { ask } from "@/stores/ui/dialogs";

interface ConflictBannerProps<Value> {
  title: string;
  record: Value & { conflict_copy?: Partial<Value> | null };
  formatVersion(version: Value): string;
  /** Saves the `changes` that leave only the chosen version. */
  onResolve(changes: Partial<Value> | { conflict_copy: null }): void;
}

/** Offers the choice between `record` and its conflict copy. Renders nothing without a copy. */
export function ConflictBanner<Value>({
  title,
  record,
  formatVersion,
  onResolve,
}: ConflictBannerProps<Value>): ReactNode {
  const { conflict_copy } = record;
  if (!conflict_copy) return null;

  function askForVersion(): void {
    ask({
      title: "어느 쪽을 남길까요?",
      message: `지금 내용\n${formatVersion(record)}\n\n사본\n${formatVersion({ ...record, ...conflict_copy })}`,
      choices: [
        { label: "지금 내용", onPress: () => onResolve({ conflict_copy: null }) },
        { label: "사본", onPress: () => onResolve({ ...conflict_copy, conflict_copy: null }) },
      ],
    });
  }

  return (
    <Banner
      tone="warning"
      message={`두 기기에서 다르게 고쳐서 ‘${title} (사본)’이 생겼어요`}
      action={{ label: "비교하기", onPress: askForVersion }}
    />
  );
}
