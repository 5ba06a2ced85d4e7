import type { ReactNode } from "react";

import type { Source } from "@/content/source";
import { formatSourceDate } from "@/services/ui/sourceDate";

import { CreditNote } from "./CreditNote";

/** Credits `source`, with its own date or else the day on which it was read. */
export function SourceNote({ source }: { source: Source }): ReactNode {
  const detail = `· ${formatSourceDate(source)}`;
  return <CreditNote label="출처" name={source.name} detail={detail} url={source.url} />;
}
