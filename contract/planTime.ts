import { z } from "zod";

const INVALID_TIME_MESSAGE = "시간을 골라 주세요";

/** A time of day as HH:mm. An empty string parses as null. */
export const timeField = z
  .string(INVALID_TIME_MESSAGE)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/, INVALID_TIME_MESSAGE)
  .transform((time) => time || null);
