import { DAY_MS } from "@/contract/japanTime";
import { createPlace, PLACE_CATEGORIES, setPlaceStatus } from "@/contract/places";
import { submitSearch } from "@/contract/popularTerms";
import { recommendPlace } from "@/contract/recommendations";
import type { SampleContext } from "@/dev/sample/load";
import { uploadIllustration } from "@/dev/sample/photos";
import { rankTerms } from "@/server/features/popularTerms/ranking";

import { SAMPLE_DETAILS, SAMPLE_TIPS } from "./details";
import { drawPlaceIllustrations } from "./illustrations";
import { SAMPLE_LISTINGS } from "./listings";

const HUE_STEP_DEGREES = 53;
const REJECTION_REASON = "이 주소에서 가게를 찾지 못했어요. 건물 이름과 층을 적어 주세요.";

/** In rank order. */
// prettier-ignore
const POPULAR_TERMS = ["치과", "삼겹살", "쓰루하시", "미용실", "원룸", "내과", "난바", "국밥", "한국마트", "소아과"];

/** Oldest first, so that the newest-first list starts with the first listing of each category. */
const LISTINGS = PLACE_CATEGORIES.flatMap((category) =>
  SAMPLE_LISTINGS[category].map((listing, index) => ({ ...listing, category, ageDays: index + 1 })),
)
  .sort((a, b) => a.ageDays - b.ageDays)
  .reverse();

/** Requires the sample addresses, from which the server geocodes each place. */
export async function loadSamplePlaces({ clock, members }: SampleContext): Promise<void> {
  const { moderator, ...regularMembers } = members;
  const owners = Object.values(regularMembers);

  for (const [index, { ageDays, status, ...listing }] of LISTINGS.entries()) {
    const owner = owners[index % owners.length] ?? moderator;
    clock.set(Date.now() - ageDays * DAY_MS);
    const hasPhotos = index % 3 !== 0;
    const hueDegrees = (index * HUE_STEP_DEGREES) % 360;
    const illustrations = hasPhotos ? drawPlaceIllustrations(listing.category, hueDegrees) : [];
    const { id } = await owner.call(createPlace, {
      body: {
        korean_spoken: true,
        ...listing,
        ...SAMPLE_DETAILS[listing.name],
        // No Japanese exchange code starts with 0, so this number reaches nobody.
        phone: `06-0000-${1000 + index}`,
        photo_urls: await Promise.all(illustrations.map((svg) => uploadIllustration(owner, svg))),
      },
    });
    if (status === "pending") continue;
    await moderator.call(setPlaceStatus, {
      params: { id },
      body: status === "rejected" ? { status, reason: REJECTION_REASON } : { status: "verified" },
    });
    const neighbors = owners.filter((member) => member !== owner);
    for (const [tipIndex, tip] of (SAMPLE_TIPS[listing.name] ?? []).entries())
      await neighbors[tipIndex]?.call(recommendPlace, { params: { id }, body: { tip } });
  }
}

/** Requires the sample places, since only a term that matches a place is counted. */
export async function loadSamplePopularTerms({
  server,
  clock,
  members,
}: SampleContext): Promise<void> {
  // Equal counts rank by recency, so the last term submitted ranks first.
  for (const term of [...POPULAR_TERMS].reverse()) {
    await members.mina.call(submitSearch, { body: { term } });
  }
  await rankTerms(server.db, clock.now());
}
