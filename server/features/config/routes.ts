import { applyContactOverrides } from "@/content/contactOverrides";
import { MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import { getConfig } from "@/contract/config";
import type { Context } from "@/server/context";

export function registerConfigRoutes({ route, contactOverrides, supportEmail }: Context): void {
  const contacts = applyContactOverrides([...MAIN_CONTACTS, ...SUPPORT_CONTACTS], contactOverrides);
  route(getConfig, () => ({ emergency_contacts: contacts, support_email: supportEmail ?? null }));
}
