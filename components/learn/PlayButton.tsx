import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import type { Utterance } from "@/content/learning/types";
import { usePlayback } from "@/hooks/usePlayback";

interface PlayButtonProps {
  utterance: Utterance;
  slow?: boolean;
  /** A capsule with its name on it that shares a row's width, in place of the disc. */
  wide?: boolean;
}

export function PlayButton({ utterance, slow, wide }: PlayButtonProps): ReactNode {
  const { isPlaying, play } = usePlayback(utterance.audio_file, { slow });
  const icon = slow ? "slow" : "speaker";
  if (wide) {
    const kind = isPlaying ? "filled" : "soft";
    const label = slow ? "천천히" : "듣기";
    return <Button kind={kind} icon={icon} label={label} onPress={play} style={{ flex: 1 }} />;
  }
  return (
    <IconButton
      icon={icon}
      label={`${slow ? "천천히 듣기" : "듣기"}: ${utterance.ko}`}
      ink={isPlaying ? "onSolid" : "tint"}
      ground={isPlaying ? "solid" : "tintSoft"}
      onPress={play}
    />
  );
}
