import type { Itinerary } from "@/content/itineraries";

import { joinDetails } from "@/services/ui/format";

/** "20분", "1시간" or "1시간 30분". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}분`;
  return minutes === 0 ? `${hours}시간` : `${hours}시간 ${minutes}분`;
}

/** "미나미 · 8곳 · 약 7시간 20분". The duration excludes travel between stops. */
export function formatItineraryMeta({ area, stops }: Itinerary): string {
  const totalMinutes = stops.reduce((sum, stop) => sum + stop.minutes, 0);
  return joinDetails(area, `${stops.length}곳`, `약 ${formatDuration(totalMinutes)}`);
}
