import type { ReactNode } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { SourceNote } from "@/components/ui/SourceNote";
import { WASTE_BASICS, WASTE_CREDIT, WASTE_SOURCE } from "@/content/waste/streams";

export function WasteSource(): ReactNode {
  return (
    <>
      <Footnote>{WASTE_BASICS.join(" ")}</Footnote>
      <Footnote japanese>{WASTE_CREDIT}</Footnote>
      <SourceNote source={WASTE_SOURCE} />
    </>
  );
}
