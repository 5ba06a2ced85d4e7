import type { ContactOverride } from "@/contract/config";

import type { EmergencyContact } from "./emergency";

/** False for 110 and 119, which no configuration may change. */
export function canOverrideContact({ id }: EmergencyContact): boolean {
  return id !== "police" && id !== "fire_ambulance";
}

/** Merges `overrides` into `contacts` by id. Overrides with an unknown or fixed id are ignored. */
export function applyContactOverrides<Contact extends EmergencyContact>(
  contacts: readonly Contact[],
  overrides: readonly ContactOverride[] = [],
): Contact[] {
  return contacts.map((contact) => {
    const override = overrides.find(({ id }) => id === contact.id);
    return canOverrideContact(contact) ? { ...contact, ...override } : contact;
  });
}
