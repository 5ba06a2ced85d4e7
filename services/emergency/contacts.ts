import { applyContactOverrides } from "@/content/contactOverrides";
import { MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import { parseConsulateHours } from "@/content/places/consulateHours";
import type { ContactOverride } from "@/contract/config";
import type { Instant } from "@/contract/japanTime";
import { isOpenAt } from "@/contract/openingHours";

interface Contacts {
  mainContacts: typeof MAIN_CONTACTS;
  supportContacts: typeof SUPPORT_CONTACTS;
}

/** Swaps the consulate's office and night line unless the office is known to be open at `instant`. */
export function arrangeContacts(
  overrides: readonly ContactOverride[] | undefined,
  instant: Instant,
): Contacts {
  const mainContacts = applyContactOverrides(MAIN_CONTACTS, overrides);
  const supportContacts = applyContactOverrides(SUPPORT_CONTACTS, overrides);
  const office = mainContacts.find(({ id }) => id === "consulate");
  const nightLine = supportContacts.find(({ id }) => id === "consulate_night");
  if (!office || !nightLine || isOpenAt(parseConsulateHours(office.hours), instant)) {
    return { mainContacts, supportContacts };
  }
  return {
    mainContacts: mainContacts.map((contact) =>
      contact === office ? { ...nightLine, id: office.id } : contact,
    ),
    supportContacts: supportContacts.map((contact) =>
      contact === nightLine ? { ...office, id: nightLine.id, topic: nightLine.topic } : contact,
    ),
  };
}
