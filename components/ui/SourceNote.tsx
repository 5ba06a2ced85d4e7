import type { ReactNode } from "react";

import type { Source } from "@/content/source";
import { startOfDate } from "@/contract/japanTime";

import { CreditNote } from "./CreditNote";

/** Credits `source`, with the date on which its facts were current. */
export function SourceNote({ source: { name, url, asOf } }: { source: Source }): ReactNode {
  const detail = startOfDate(asOf).format("· YYYY년 M월 D일 기준");
  return <CreditNote label="출처" name={name} detail={detail} url={url} />;
}
