import { type DateRule, type Festival, FESTIVALS, MID_AUTUMN_DATES } from "@/content/festivals";
import { addDays, type JapanDate, startOfDate } from "@/contract/japanTime";

type DateSpan = { start: JapanDate; end: JapanDate };

/** One occurrence of a festival. */
export type DatedFestival = Festival & {
  /** Null when the organiser or the weather sets them. */
  dates: DateSpan | null;
  /** Equals `dates` if they are known, else the span in which they usually fall. */
  period: DateSpan;
  dateLabel: string;
};

function yearMonth(year: number, month: number): string {
  return `${year}-${String(month).padStart(2, "0")}`;
}

function spanAfter(date: JapanDate, offset: number, days: number): DateSpan {
  return { start: addDays(date, offset), end: addDays(date, offset + days - 1) };
}

/** Returns the period that starts in the year, or for a monthly rule in the month. */
function getPeriod(rule: DateRule, year: number, month: number): DateSpan | undefined {
  switch (rule.kind) {
    case "fixed":
    case "usual": {
      const endYear = rule.to < rule.from ? year + 1 : year;
      return { start: `${year}-${rule.from}`, end: `${endYear}-${rule.to}` };
    }
    case "moon": {
      const moonDate = MID_AUTUMN_DATES[year];
      if (!moonDate) return undefined;
      return spanAfter(`${year}-${moonDate}`, -rule.marginDays, 2 * rule.marginDays + 1);
    }
    case "monthly":
      return spanAfter(`${yearMonth(year, month)}-01`, rule.day - 1, rule.days);
    case "weekday": {
      const first = `${yearMonth(year, rule.month)}-01`;
      const toWeekday = (rule.weekday - startOfDate(first).day() + 7) % 7;
      return spanAfter(first, toWeekday + (rule.nth - 1) * 7 + rule.shift, rule.days);
    }
  }
}

function spanLabel({ start, end }: DateSpan): string {
  const [first, last] = [startOfDate(start), startOfDate(end)];
  const opening = first.format("M월 D일");
  if (start === end) return opening;
  return `${opening}–${last.format(first.isSame(last, "month") ? "D일" : "M월 D일")}`;
}

function holdingIn(festival: Festival, year: number, month: number): DatedFestival | undefined {
  const { rule } = festival;
  const targetMonth = yearMonth(year, month);
  // Last year's holding may run on past New Year.
  const period = [year, year - 1]
    .flatMap((startYear) => getPeriod(rule, startYear, month) ?? [])
    .find(({ start, end }) => start <= `${targetMonth}-31` && `${targetMonth}-01` <= end);
  if (!period) return undefined;
  if (rule.kind === "usual")
    return { ...festival, period, dates: null, dateLabel: `보통 ${rule.period}` };
  if (rule.kind === "moon" && rule.marginDays > 0) {
    return { ...festival, period, dates: null, dateLabel: `보통 ${spanLabel(period)} 사이` };
  }
  return { ...festival, period, dates: period, dateLabel: spanLabel(period) };
}

function startTime({ dates }: DatedFestival): number {
  return dates ? Date.parse(dates.start) : Number.MAX_SAFE_INTEGER;
}

/** The festivals that overlap a month (1 to 12), by start date, and then those without dates. */
export function festivalsOfMonth(
  year: number,
  month: number,
  festivals: readonly Festival[] = FESTIVALS,
): DatedFestival[] {
  return festivals
    .flatMap((festival) => holdingIn(festival, year, month) ?? [])
    .sort((a, b) => startTime(a) - startTime(b));
}

/** The holding of a festival that is under way today, or else its next one. */
export function upcomingFestival(id: string, today: JapanDate): DatedFestival | undefined {
  const festival = FESTIVALS.find((candidate) => candidate.id === id);
  for (let ahead = 0; festival && ahead <= 12; ahead += 1) {
    const month = startOfDate(today).add(ahead, "months");
    const holding = holdingIn(festival, month.year(), month.month() + 1);
    if (holding && holding.period.end >= today) return holding;
  }
  return undefined;
}
