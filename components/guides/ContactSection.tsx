import type { ReactNode } from "react";

import { ContactRow } from "@/components/emergency/ContactRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { applyContactOverrides } from "@/content/contactOverrides";
import { MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import type { Guide } from "@/content/guides/guide";
import { useFeed } from "@/hooks/api/useFeed";

/** The emergency contacts and then the helplines, each with a call button. */
export function ContactSection({
  contactIds = [],
  helplines = [],
}: Pick<Guide, "contactIds" | "helplines">): ReactNode {
  const overrides = useFeed("config").value?.emergency_contacts;
  const allContacts = applyContactOverrides([...MAIN_CONTACTS, ...SUPPORT_CONTACTS], overrides);
  const contacts = [
    ...contactIds.flatMap((contactId) => allContacts.filter(({ id }) => id === contactId)),
    ...helplines,
  ];
  if (contacts.length === 0) return null;
  return (
    <Section title="전화할 곳">
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.label} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
}
