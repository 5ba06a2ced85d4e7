import type { ReactNode } from "react";

import { LocationFields } from "@/components/planner/LocationFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { locationInputSchema, type NamedLocation } from "@/contract/plans";
import { restoreTripIfDeleted } from "@/hooks/trips/tripActions";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { findPinForChanges } from "@/services/planner/suggestions";
import type { SavedTrip } from "@/services/trips/tripDays";
import { editTrip } from "@/stores/trips/trips";

export function HotelSheet({ trip, onClose }: { trip: SavedTrip; onClose(): void }): ReactNode {
  function saveHotel(hotel: NamedLocation | null): void {
    restoreTripIfDeleted(trip);
    editTrip(trip.id, { hotel });
    onClose();
  }

  const { form } = useEditForm({
    initialValues: trip.hotel ?? { name: "", lat: null, lng: null },
    schema: locationInputSchema,
    onSubmit(changes, hotel) {
      if (Object.keys(changes).length === 0) return onClose();
      const { lat, lng } = findPinForChanges(changes) ?? hotel;
      saveHotel({ name: hotel.name, lat, lng });
    },
  });

  return (
    <FormSheet
      title="숙소"
      form={form}
      deleteAction={trip.hotel && { label: "숙소 지우기", onPress: () => saveHotel(null) }}
      onClose={onClose}
    >
      <LocationFields form={form} label="숙소 이름" placeholder="호텔 이름이나 가까운 역" />
    </FormSheet>
  );
}
