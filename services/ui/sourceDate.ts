import type { SourceDate } from "@/content/source";
import { startOfDate } from "@/contract/japanTime";

export function formatSourceDate({ asOf, readOn }: SourceDate): string {
  return asOf === undefined
    ? startOfDate(readOn).format("작성일 미상, YYYY년 M월 D일 열람")
    : startOfDate(asOf).format("YYYY년 M월 D일 기준");
}
