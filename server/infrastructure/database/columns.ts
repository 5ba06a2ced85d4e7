/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers builder types. */
import { bigint, timestamp } from "drizzle-orm/pg-core";

/** Has no default: times come from the server's handed-in clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Orders rows by arrival, and is the cursor of their lists. */
export const sequence = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();
