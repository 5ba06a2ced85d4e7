import { applyContactOverrides } from "@/content/contactOverrides";
import { MAIN_CONTACTS } from "@/content/emergency";
import { parseConsulateHours } from "@/content/places/consulateHours";
import { findPublicPlace } from "@/content/places/publicPlaces";
import type { PublicPlace } from "@/content/places/types";
import { useFeed } from "@/hooks/api/useFeed";

/** Returns the public place `id`. The consulate has the number and hours that the operator configured. */
export function usePublicPlace(id: string): PublicPlace | undefined {
  const overrides = useFeed("config").value?.emergency_contacts;
  const place = findPublicPlace(id);
  const consulate = applyContactOverrides(MAIN_CONTACTS, overrides).find((item) => item.id === id);
  if (!place || !consulate) return place;
  return { ...place, phone: consulate.number, hours: parseConsulateHours(consulate.hours) };
}
