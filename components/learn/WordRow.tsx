import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/RowGroup";
import type { Word } from "@/content/learning/types";

import { UtteranceLinkRow } from "./UtteranceLinkRow";

export function WordRow({ word, badges }: { word: Word; badges?: ReactNode }): ReactNode {
  return <UtteranceLinkRow utterance={word} href={`/word/${word.id}`} size={22} badges={badges} />;
}

export function WordRows({ words }: { words: readonly Word[] }): ReactNode {
  return (
    <RowGroup>
      {words.map((word) => (
        <WordRow key={word.id} word={word} />
      ))}
    </RowGroup>
  );
}
