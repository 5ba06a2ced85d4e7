import { z } from "zod";

import { addressField } from "@/contract/geocoding";
import type { Point } from "@/contract/geography";
import { type Place, type PlaceCategory, type PlaceContent, placeContent } from "@/contract/places";

/** A position that the member confirmed, with the address that the form held at that time. */
export type ConfirmedPin = Point & { address: string };

/** The values of the place form. */
export interface PlaceDraft extends Omit<PlaceContent, "category" | "phone" | "lat" | "lng"> {
  category: PlaceCategory | null;
  phone: string;
  pin: ConfirmedPin | null;
}

export const EMPTY_PLACE_DRAFT: PlaceDraft = {
  name: "",
  category: null,
  address: "",
  pin: null,
  phone: "",
  hours_text: "",
  korean_spoken: false,
  description: "",
  photo_urls: [],
  name_ja: "",
  opening_hours: null,
  departments: [],
  prices: [],
  website_url: "",
  booking_url: "",
  instagram: "",
};

export function createPlaceDraft(place: Place): PlaceDraft {
  return {
    name: place.name,
    category: place.category,
    address: place.address,
    pin: { lat: place.lat, lng: place.lng, address: place.address },
    phone: place.phone ?? "",
    hours_text: place.hours_text,
    korean_spoken: place.korean_spoken,
    description: place.description,
    photo_urls: place.photo_urls,
    name_ja: place.name_ja,
    opening_hours: place.opening_hours,
    departments: place.departments,
    prices: place.prices,
    website_url: place.website_url,
    booking_url: place.booking_url,
    instagram: place.instagram,
  };
}

/** Whether `pin` was confirmed for the current `address`. */
export function isPinCurrent({ pin, address }: Pick<PlaceDraft, "pin" | "address">): boolean {
  return pin !== null && pin.address === addressField.safeParse(address).data;
}

const pinShape = placeContent.pick({ lat: true, lng: true, address: true }).shape;

/** Parses a `PlaceDraft` into the body of a request. */
export const placeDraftSchema = placeContent
  .omit({ lat: true, lng: true })
  .extend({ pin: z.object(pinShape, "지도에서 위치를 확인해 주세요") })
  .refine(isPinCurrent, { path: ["pin"], error: "주소가 바뀌었어요. 위치를 다시 확인해 주세요" })
  .transform(({ pin, ...fields }): PlaceContent => ({ ...fields, lat: pin.lat, lng: pin.lng }));
