import { readFile } from "node:fs/promises";
import { z } from "zod";

import { canOverrideContact } from "@/content/contactOverrides";
import { MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import { parseConsulateHours } from "@/content/places/consulateHours";
import { type ContactOverride, contactOverride } from "@/contract/config";

const OVERRIDABLE_IDS = [...MAIN_CONTACTS, ...SUPPORT_CONTACTS]
  .filter(canOverrideContact)
  .map(({ id }) => id);

const contactsFile = z.array(
  contactOverride
    .extend({ id: z.enum(OVERRIDABLE_IDS) })
    .strict()
    .refine(
      ({ id, hours }) => id !== "consulate" || hours === undefined || parseConsulateHours(hours),
      {
        path: ["hours"],
        error: 'Expected the weekday hours, such as "평일 09:00–17:00".',
      },
    ),
);

/** Throws when the file at `path` is unreadable or invalid, so that a typo stops the start-up. */
export async function readContactsFile(path: string): Promise<ContactOverride[]> {
  try {
    return contactsFile.parse(JSON.parse(await readFile(path, "utf8")));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`EMERGENCY_CONTACTS_FILE: cannot load ${path}.\n${reason}`);
  }
}
