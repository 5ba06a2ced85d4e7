import { randomUUID } from "node:crypto";

import { findSight } from "@/content/sights/sights";
import type { EndpointInput } from "@/contract/endpoint";
import { addDays, japanDate, type JapanDate } from "@/contract/japanTime";
import { changePlans, type Stop } from "@/contract/plans";
import { SHARE_ENDPOINTS, type ShareOptions } from "@/contract/planShares";
import { changeRecords } from "@/contract/records";
import { formatDayNumber, getDayPlanId } from "@/contract/trips";
import type { MemberCaller } from "@/dev/server/callers";

import type { SampleMembers } from "./members";
import { createRecordChange } from "./records";

type SampleStop = [sightId: string, time?: string, memo?: string];

const TITLE = "둘이서 오사카";
const HOTEL = { name: "난바역 앞 호텔", lat: 34.6659, lng: 135.5012 };
// prettier-ignore
const DAYS: SampleStop[][] = [
  [["kansai-airport", "11:30", "라피트 표 바꾸기"], ["kuromon-market"], ["hozenji"], ["dotonbori", "18:00"]],
  [["usj", "08:00", "입장권 예약 번호 1234"]],
  [["fushimi-inari", "09:00"], ["kiyomizudera"], ["nishiki-market"]],
  [["osaka-castle", "10:00"], ["kansai-airport", "16:00"]],
];
const EXPENSES = [
  { title: "항공권", amount: 560_000, currency: "KRW", day_index: null },
  { title: "USJ 입장권", amount: 19_800, currency: "JPY", day_index: null },
  { title: "라피트", amount: 2980, currency: "JPY", day_index: 0 },
  { title: "오코노미야키", amount: 4350, currency: "JPY", day_index: 0 },
] as const;

interface SampleTrip {
  tripId: string;
  planInput: EndpointInput<typeof changePlans>;
  recordInput: EndpointInput<typeof changeRecords>;
}

function createStop([sightId, time, memo = ""]: SampleStop): Stop {
  const sight = findSight(sightId);
  if (!sight) throw new Error(`Unknown sightId "${sightId}" in the sample trip`);
  const { name_ko, lat, lng } = sight;
  return { id: randomUUID(), name: name_ko, lat, lng, time: time ?? null, memo, sight_id: sightId };
}

/** The sync requests for four days with a hotel, a companion and costs that each pays in turn. */
export function generateSampleTrip(startDate: JapanDate): SampleTrip {
  const [tripId, companionId] = [randomUUID(), randomUUID()];
  const plans = DAYS.map((stops, dayIndex) => ({
    id: getDayPlanId(tripId, dayIndex),
    revision: 0,
    edit: { id: randomUUID(), count: 1 },
    plan: {
      title: `${TITLE} ${formatDayNumber(dayIndex)}`,
      date: addDays(startDate, dayIndex),
      stops: stops.map(createStop),
    },
  }));
  const records = [
    createRecordChange("trips", tripId, {
      title: TITLE,
      start_date: startDate,
      day_count: DAYS.length,
      hotel: HOTEL,
    }),
    createRecordChange("travelers", companionId, {
      parent_id: tripId,
      name: "준호",
      created_at: 0,
    }),
    ...EXPENSES.map((expense, index) =>
      createRecordChange("expenses", randomUUID(), {
        ...expense,
        parent_id: tripId,
        created_at: index,
        won_per_yen: 9.3,
        payer_id: index % 2 === 0 ? tripId : companionId,
        participant_ids: [tripId, companionId],
      }),
    ),
  ];
  return {
    tripId,
    planInput: { body: { changes: plans } },
    recordInput: { body: { changes: records } },
  };
}

/** Saves the sample trip in the account of `member`, and shares it. */
export async function shareSampleTrip(
  member: MemberCaller,
  startDate: JapanDate,
  options: Partial<ShareOptions> = {},
): Promise<{ tripId: string; url: string; shareToken: string }> {
  const { tripId, planInput, recordInput } = generateSampleTrip(startDate);
  await member.call(changePlans, planInput);
  await member.call(changeRecords, recordInput);
  const { url } = await member.call(SHARE_ENDPOINTS.trip.putShare, {
    params: { id: tripId },
    body: options,
  });
  return { tripId, url, shareToken: url.slice(url.lastIndexOf("/") + 1) };
}

export async function loadSampleTrip({ members }: { members: SampleMembers }): Promise<void> {
  await shareSampleTrip(members.mina, addDays(japanDate(Date.now()), 2));
}
