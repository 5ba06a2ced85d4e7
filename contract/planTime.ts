import { typedField } from "./fields";

const INVALID_TIME_MESSAGE = "14:30, 오후 2시 반처럼 입력해 주세요";

const DAY_PERIOD = /^(오전|아침|새벽|午前|am|오후|낮|점심|저녁|밤|午後|pm)|[ap]\.?m\.?$/;
const MORNING = /^(오전|아침|새벽|午前|a)/;
const CLOCK_TIME = /^(\d{1,2})(?:[:.;]?(\d\d)|[시時](?:(\d{1,2})[분分]?|(반|半))?)?$/;

function convertTo24Hour(hour: number, dayPeriod: string | undefined): number {
  if (!dayPeriod) return hour === 24 ? 0 : hour;
  if (MORNING.test(dayPeriod)) return hour > 12 ? NaN : hour % 12;
  if (dayPeriod === "밤" && (hour === 12 || hour < 6)) return hour % 12;
  if (/낮|점심/.test(dayPeriod) && hour >= 9) return hour;
  return hour < 12 ? hour + 12 : hour;
}

/** Returns HH:mm, or `input` unchanged when it is not a time. */
function parseTime(input: string): string {
  const text = input.replace(/^정오$/, "12").replace(/^자정$/, "0");
  const [, hours, minutesAfterColon, minutesAfterUnit, half] =
    CLOCK_TIME.exec(text.replace(DAY_PERIOD, "")) ?? [];
  if (!hours) return input;
  const hour = convertTo24Hour(Number(hours), DAY_PERIOD.exec(text)?.[0]);
  const minute = half ? 30 : (minutesAfterColon ?? minutesAfterUnit ?? 0);
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Parses "930", "１４：３０", "오후 2시 반" or "2:30 PM" as HH:mm, and an empty string as null. */
export const timeField = typedField(INVALID_TIME_MESSAGE)
  .toLowerCase()
  .overwrite(parseTime)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/, INVALID_TIME_MESSAGE)
  .transform((time) => time || null);
