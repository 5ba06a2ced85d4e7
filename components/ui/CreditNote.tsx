import type { ReactNode } from "react";

import { TOUCH_TARGET } from "@/constants/spacing";
import { openLink } from "@/hooks/navigation/openLink";

import { AppText } from "./AppText";
import { Footnote } from "./Footnote";
import { Touchable } from "./Touchable";

interface CreditNoteProps {
  label: string;
  name: string;
  /** Follows `name` after a space. */
  detail?: string;
  url?: string;
}

/** A footnote that credits `name`. It is a link when `url` is set. */
export function CreditNote({ label, name, detail, url }: CreditNoteProps): ReactNode {
  const note = (
    <Footnote>
      {label}:{" "}
      <AppText variant="caption" ink={url ? "tint" : "muted"}>
        {name}
      </AppText>{" "}
      {detail}
    </Footnote>
  );
  if (!url) return note;
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={{ minHeight: TOUCH_TARGET }}>
      {note}
    </Touchable>
  );
}
