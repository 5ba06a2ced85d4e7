import { memo, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import type { Utterance } from "@/content/learning/types";
import { type PlaybackOptions, usePlayback } from "@/hooks/learn/usePlayback";

interface PlayButtonProps extends PlaybackOptions {
  utterance: Utterance;
  /** Renders a labelled button for a `ButtonRow` instead of an icon button. */
  wide?: boolean;
  /** Overrides the accessibility label, which by default includes `utterance.ko`. */
  label?: string;
}

export const PlayButton = memo(function PlayButton({
  utterance,
  wide,
  label,
  ...options
}: PlayButtonProps): ReactNode {
  const { isPlaying, play } = usePlayback(utterance.audio_file, options);
  const { slow } = options;
  const icon = slow ? "slow" : "speaker";
  if (wide) {
    const kind = isPlaying ? "filled" : "soft";
    const title = slow ? "천천히" : "듣기";
    return <Button kind={kind} icon={icon} label={title} onPress={play} />;
  }
  return (
    <IconButton
      icon={icon}
      label={label ?? `${slow ? "천천히 듣기" : "듣기"}: ${utterance.ko}`}
      ink={isPlaying ? "onSolid" : "tint"}
      ground={isPlaying ? "solid" : "tintSoft"}
      onPress={play}
    />
  );
});
