import { MAIN_CONTACTS } from "@/content/emergency";
import { findPublicPlace } from "@/content/places/publicPlaces";
import type { PublicPlace } from "@/content/places/types";
import { useFeed } from "@/hooks/api/useFeed";
import { applyContactOverrides } from "@/content/contactOverrides";

/** Returns the public place `id`. The operator's correction of an emergency number applies to it. */
export function usePublicPlace(id: string): PublicPlace | undefined {
  const overrides = useFeed("config").value?.emergency_contacts;
  const place = findPublicPlace(id);
  const contact = applyContactOverrides(MAIN_CONTACTS, overrides).find((item) => item.id === id);
  return place && contact ? { ...place, phone: contact.number } : place;
}
