import type { Stop } from "./plans";

/** A numbered line for each stop, followed by the indented lines of its memo. */
export function formatStopLines(stops: Stop[]): string[] {
  return stops.flatMap(({ name, time, memo }, index) => {
    const heading = time ? `${index + 1}. ${time} ${name}` : `${index + 1}. ${name}`;
    const memoLines = memo ? memo.split("\n").map((line) => `   ${line}`) : [];
    return [heading, ...memoLines];
  });
}
