import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { Sheet } from "@/components/ui/Sheet";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Sentence } from "@/content/learning/types";
import { usePlaylist } from "@/hooks/learn/usePlaylist";

import { UtteranceText } from "./UtteranceText";

interface PlayerSheetProps {
  sentences: Sentence[];
  onClose(): void;
}

function PlayerSheet({ sentences, onClose }: PlayerSheetProps): ReactNode {
  // Playback pauses when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { index, isPlaying, playFrom, pause } = usePlaylist(sentences);
  const sentence = sentences[index];
  const controls = (
    <Inline gap={GAP.md}>
      <IconButton
        repeatable
        icon="left"
        label="이전 문장"
        ground="tintSoft"
        disabled={index === 0}
        onPress={() => playFrom(index - 1)}
      />
      <Button
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? "일시 정지" : "재생"}
        onPress={isPlaying ? pause : () => playFrom(index)}
        style={styles.toggle}
      />
      <IconButton
        repeatable
        icon="forward"
        label="다음 문장"
        ground="tintSoft"
        disabled={index >= sentences.length - 1}
        onPress={() => playFrom(index + 1)}
      />
    </Inline>
  );
  return (
    <Sheet
      title={`이어 듣기 ${index + 1} / ${sentences.length}`}
      footer={controls}
      onClose={onClose}
    >
      <Surface style={styles.card}>
        {sentence && <UtteranceText utterance={sentence} size={24} />}
      </Surface>
    </Sheet>
  );
}

/** Opens a sheet that plays `sentences` one after another. */
export function PlayAllButton({ sentences }: { sentences: Sentence[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button small kind="soft" icon="play" label="이어 듣기" onPress={() => setIsOpen(true)} />
      {isOpen && <PlayerSheet sentences={sentences} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // `minHeight` fits two lines of Japanese, so that the sheet keeps its height.
  card: { minHeight: 190 },
  toggle: { flex: 1 },
});
