import { updatePlace } from "@/contract/places";
import { changeRecords } from "@/contract/records";
import { createReport } from "@/contract/reports";
import { savedPlaceSchema } from "@/contract/savedPlaces";
import type { SampleContext } from "@/dev/sample/load";
import { findListing } from "@/dev/sample/lookups";
import { createRecordChange } from "@/dev/sample/records";

/** Adds an owner's edit, a correction and a place that three reports hid to the queue. */
export async function loadSamplePlaceQueue({ members }: SampleContext): Promise<void> {
  const { moderator, ...regularMembers } = members;
  const callers = Object.values(regularMembers);

  const salon = await findListing(moderator, "헤어 모퉁이");
  const salonOwner = callers.find(({ id }) => id === salon.owner_id);
  await salonOwner?.call(updatePlace, {
    params: { id: salon.id },
    body: { prices: [{ name: "커트", yen: 4950 }, ...salon.prices.slice(1)] },
  });

  const clinic = await findListing(moderator, "도토리 소아과");
  const patient = callers.find(({ id }) => id !== clinic.owner_id);
  await patient?.call(createReport, {
    body: {
      target_type: "place_correction",
      target_id: clinic.id,
      reason: "토요일은 오전만 진료해요",
    },
  });

  const bar = await findListing(moderator, "비 오는 날 전집");
  for (const reporter of callers.filter(({ id }) => id !== bar.owner_id).slice(0, 3)) {
    await reporter.call(createReport, {
      body: { target_type: "place", target_id: bar.id, reason: "폐업했거나 없는 곳이에요" },
    });
  }
}

export async function loadSampleSavedPlaces({ members: { mina } }: SampleContext): Promise<void> {
  for (const listingName of ["솔잎 치과", "장독대 한국마트"]) {
    const listing = await findListing(mina, listingName);
    const value = savedPlaceSchema.parse({ ...listing, saved_at: Date.now() });
    const change = createRecordChange("saved_places", listing.id, value);
    await mina.call(changeRecords, { body: { changes: [change] } });
  }
}
