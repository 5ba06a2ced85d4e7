import { applyContactOverrides } from "@/content/contactOverrides";
import { MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import { getConfig } from "@/contract/config";
import type { Context } from "@/server/context";

export function registerConfigRoutes({
  route,
  contactOverrides,
  publicUrl,
  supportEmail,
  minAppVersion,
  storeUrls,
}: Context): void {
  const contacts = applyContactOverrides([...MAIN_CONTACTS, ...SUPPORT_CONTACTS], contactOverrides);
  route(getConfig, () => ({
    emergency_contacts: contacts,
    public_url: publicUrl ?? null,
    support_email: supportEmail ?? null,
    min_app_version: minAppVersion ?? null,
    store_urls: { ios: storeUrls?.ios ?? null, android: storeUrls?.android ?? null },
  }));
}
