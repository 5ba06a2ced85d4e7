import type { ChecklistStep } from "@/content/checklists/step";
import type { Itinerary } from "@/content/itineraries";
import type { Sight } from "@/content/sights/sights";
import type { Place } from "@/contract/places";
import type { Stop } from "@/contract/plans";

import { formatStepLocation, getStepOffice } from "@/services/checklists/checklists";
import type { DatedFestival } from "@/services/travel/festivals";
import { joinDetails } from "@/services/ui/format";
import { formatDuration } from "@/services/travel/itineraries";

/** A stop that is not in a plan yet. */
export type StopDraft = Pick<Stop, "name"> & Partial<Omit<Stop, "id">>;

export function createPlaceStop({
  name,
  address,
  lat,
  lng,
}: Pick<Place, "name" | "address" | "lat" | "lng">): StopDraft {
  return { name, lat, lng, memo: address };
}

export function createSightStop({ id, name_ko, lat, lng }: Sight): StopDraft {
  return { name: name_ko, lat, lng, sight_id: id };
}

export function createFestivalStop(festival: DatedFestival): StopDraft {
  const { name, lat, lng, dateLabel, location } = festival;
  return { name, lat, lng, memo: joinDetails(dateLabel, location) };
}

export function createChecklistStop(step: ChecklistStep, wardId: string | null): StopDraft {
  const office = getStepOffice(step, wardId);
  const memoLines = [formatStepLocation(step, wardId)];
  if (step.bring.length > 0) memoLines.push(`준비물: ${step.bring.join(", ")}`);
  return { name: step.title, ...office?.position, memo: memoLines.join("\n") };
}

export function createItineraryStops({ stops }: Itinerary): StopDraft[] {
  return stops.map(({ sightId, name, lat, lng, minutes, tip }) => ({
    sight_id: sightId,
    name,
    lat,
    lng,
    memo: joinDetails(`약 ${formatDuration(minutes)}`, tip),
  }));
}
