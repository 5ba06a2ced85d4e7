import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Surface } from "@/components/ui/Surface";

interface ProgressCardProps {
  label: string;
  knownCount: number;
  totalCount: number;
}

export function ProgressCard({ label, knownCount, totalCount }: ProgressCardProps): ReactNode {
  return (
    <Surface>
      <Inline spread wrap>
        <AppText bold>{label}</AppText>
        <AppText variant="label" ink="muted">{`${knownCount} / ${totalCount}`}</AppText>
      </Inline>
      <ProgressBar label={label} done={knownCount} total={totalCount} />
    </Surface>
  );
}
