import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useReadingStore } from "@/stores/learn/reading";

export function ReadingSwitches(): ReactNode {
  const { furigana, hangul } = useReadingStore();
  return (
    <RowGroup>
      <SwitchRow
        title="후리가나"
        detail="한자 위에 읽는 법을 달아요"
        isOn={furigana}
        onChange={(isOn) => useReadingStore.setState({ furigana: isOn })}
      />
      <SwitchRow
        title="한글 발음"
        detail="‘-’는 길게, ‘·’은 끊어서 읽어요"
        isOn={hangul}
        onChange={(isOn) => useReadingStore.setState({ hangul: isOn })}
      />
    </RowGroup>
  );
}
