import { randomUUID } from "node:crypto";

import { getSharedPlan, SHARE_ENDPOINTS } from "@/contract/planShares";
import { changeRecords, listRecords } from "@/contract/records";
import { getDayPlanId } from "@/contract/trips";
import { getResultCode } from "@/test-utils/server";
import { deliverRequest, dropResponse, setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const { server, startGuestDevice } = setUpSyncTests();
let member, first, second, third, tripId;

const getExpense = (device) => device.getRecords("expenses").get("lunch");
const saveExpense = (device, fields) => device.saveRecord("expenses", "lunch", fields);
const createHotel = (name) => ({ name, lat: null, lng: null });

function applyRate(rate, fetchDate) {
  const expenses = [{ ...getExpense(first), id: "lunch" }];
  first.updateExpenseRates(expenses, { rate, fetched_at: `${fetchDate}T08:00:00+09:00` });
}

/** Syncs `device`, and calls `edit` while its first request to `targetEndpoint` is in flight. */
function syncWithEdit(device, targetEndpoint, edit) {
  return device.sync((send, endpoint) => {
    if (endpoint.url === targetEndpoint.url) {
      device.network = deliverRequest;
      edit();
    }
    return send();
  });
}

beforeAll(async () => {
  first = await startGuestDevice();
  second = await startGuestDevice();
  third = await startGuestDevice();
});

beforeEach(async () => {
  member = await server.newMember();
  for (const device of [first, second]) await device.signIn(member);
  const stopsByDay = [[{ name: "A" }], [{ name: "B" }]];
  tripId = first.createTrip(
    { title: "여행", start_date: "2027-03-05", day_count: 2 },
    stopsByDay,
  ).id;
  saveExpense(first, {
    parent_id: tripId,
    created_at: Date.parse("2027-03-05T12:00+09:00"),
    title: "점심",
    amount: 3000,
    currency: "JPY",
    won_per_yen: 9.3,
    day_index: 0,
    payer_id: tripId,
    participant_ids: [tripId],
  });
  await syncInOrder(first, second);
});

test("of two concurrent amounts, the overwritten one is kept as a copy", async () => {
  saveExpense(first, { amount: 3100 });
  saveExpense(second, { amount: 3200 });
  await syncInOrder(first, second, first);
  expect(getExpense(first)).toMatchObject({ amount: 3200, conflict_copy: { amount: 3100 } });
  expect(getExpense(second)).toEqual(getExpense(first));
});

test("an amount never takes the currency of the other device's amount", async () => {
  saveExpense(first, { amount: 28_000, currency: "KRW" });
  saveExpense(second, { amount: 3200 });
  await syncInOrder(first, second);
  expect(getExpense(second)).toMatchObject({
    amount: 3200,
    currency: "JPY",
    conflict_copy: { amount: 28_000, currency: "KRW" },
  });
});

test.each([
  ["different fields", { title: "저녁" }],
  ["the same value", { amount: 3100 }],
])("concurrent changes to %s leave no copy", async (_name, changes) => {
  saveExpense(first, { amount: 3100 });
  saveExpense(second, changes);
  await syncInOrder(first, second);
  expect(getExpense(second)).toMatchObject({ amount: 3100, ...changes });
  expect(getExpense(second).conflict_copy).toBeUndefined();
});

test("an edit after a lost response does not conflict with the device's own", async () => {
  saveExpense(first, { amount: 3100 });
  await first.sync(dropResponse);
  saveExpense(first, { amount: 3200 });
  await first.sync();
  expect(getExpense(first).conflict_copy).toBeUndefined();
});

test("an edit made during a pull keeps the pulled value as a copy", async () => {
  saveExpense(first, { amount: 3100 });
  await first.sync();
  await syncWithEdit(second, listRecords, () => saveExpense(second, { amount: 3200 }));
  await second.sync();
  expect(getExpense(second)).toMatchObject({ amount: 3200, conflict_copy: { amount: 3100 } });
});

test("an edit made during the push of another field keeps the other device's value", async () => {
  saveExpense(first, { amount: 3100 });
  await first.sync();
  saveExpense(second, { title: "저녁" });
  await syncWithEdit(second, changeRecords, () => saveExpense(second, { amount: 3200 }));
  await second.sync();
  expect(getExpense(second)).toMatchObject({ amount: 3200, conflict_copy: { amount: 3100 } });
});

test("an edit after the lost response for another field keeps the other device's value", async () => {
  saveExpense(first, { amount: 3100 });
  await first.sync();
  saveExpense(second, { title: "저녁" });
  await second.sync(dropResponse);
  saveExpense(second, { amount: 3200 });
  await second.sync();
  expect(getExpense(second)).toMatchObject({ amount: 3200, conflict_copy: { amount: 3100 } });
});

test("a deletion after a lost response does not remove the overwritten value", async () => {
  saveExpense(first, { amount: 3100 });
  await first.sync();
  saveExpense(second, { amount: 3200 });
  await second.sync(dropResponse);
  second.deleteRecord("expenses", "lunch");
  await second.sync();
  expect(getExpense(second)).toMatchObject({ conflict_copy: { amount: 3100 } });
});

test("a deletion made during a pull does not remove the pulled edit", async () => {
  saveExpense(first, { amount: 3100 });
  await first.sync();
  await syncWithEdit(second, listRecords, () => second.deleteRecord("expenses", "lunch"));
  await second.sync();
  expect(getExpense(second)).toMatchObject({ amount: 3100 });
});

describe("with three concurrent amounts", () => {
  const discardCopy = (device) => saveExpense(device, { conflict_copy: null });

  beforeEach(async () => {
    await third.signIn(member);
    await third.sync();
    saveExpense(first, { amount: 28_000, currency: "KRW" });
    saveExpense(second, { amount: 3200 });
    saveExpense(third, { amount: 3300 });
    await syncInOrder(first, second, third, first, second);
  });

  test("choosing the first copy reveals the second, in its own currency", async () => {
    saveExpense(first, { ...getExpense(first).conflict_copy, conflict_copy: null });
    await first.sync();
    expect(getExpense(first)).toMatchObject({
      amount: 28_000,
      currency: "KRW",
      conflict_copy: { amount: 3200, currency: "JPY" },
    });
  });

  test("two devices that discard the first copy leave the second", async () => {
    discardCopy(first);
    discardCopy(second);
    await syncInOrder(first, second);
    expect(getExpense(second).conflict_copy).toMatchObject({ amount: 3200 });
  });

  test("a discard that is resent after a lost response leaves the second copy", async () => {
    discardCopy(first);
    await first.sync(dropResponse);
    saveExpense(first, { title: "저녁" });
    await first.sync();
    expect(getExpense(first).conflict_copy).toMatchObject({ amount: 3200 });
  });

  test("discarding both copies leaves only the last amount", async () => {
    discardCopy(first);
    await first.sync();
    discardCopy(first);
    await first.sync();
    expect(getExpense(first)).toMatchObject({ amount: 3300, conflict_copy: null });
  });
});

test.each([
  ["trips", "title", "난바", "우메다"],
  ["trips", "start_date", "2027-03-06", "2027-03-07"],
  ["trips", "day_count", 3, 4],
  ["trips", "hotel", createHotel("난바 호텔"), createHotel("우메다 호텔")],
  ["expenses", "title", "라멘", "우동"],
  ["expenses", "day_index", null, 1],
  ["expenses", "payer_id", randomUUID(), randomUUID()],
  ["expenses", "participant_ids", [randomUUID()], [randomUUID()]],
])(
  "of two concurrent values of %s.%s, the overwritten one is kept as a copy",
  async (collection, field, firstValue, secondValue) => {
    const key = collection === "trips" ? tripId : "lunch";
    first.saveRecord(collection, key, { [field]: firstValue });
    second.saveRecord(collection, key, { [field]: secondValue });
    await syncInOrder(first, second);
    expect(second.getRecords(collection).get(key)).toMatchObject({
      [field]: secondValue,
      conflict_copy: { [field]: firstValue },
    });
  },
);

test("of two concurrent names of a traveler, the overwritten one is kept as a copy", async () => {
  first.saveTraveler(tripId, "미나", tripId);
  second.saveTraveler(tripId, "민아", tripId);
  await syncInOrder(first, second);
  expect(second.getRecords("travelers").get(tripId)).toMatchObject({
    name: "민아",
    conflict_copy: { name: "미나" },
  });
});

test.each([
  { rateDate: "2027-02-01", fetchDate: "2027-03-06", expected: 9.5 },
  { rateDate: "2027-03-04", fetchDate: "2027-03-09", expected: 9.3 },
  { rateDate: "2027-03-05", fetchDate: "2027-03-05", expected: 9.3 },
])(
  "an expense of March 5 at 9.3 from $rateDate has $expected after 9.5 arrives on $fetchDate",
  ({ rateDate, fetchDate, expected }) => {
    saveExpense(first, { rate_date: rateDate });
    applyRate(9.5, fetchDate);
    expect(getExpense(first).won_per_yen).toBe(expected);
  },
);

test("an expense without a rate takes the first that arrives", () => {
  saveExpense(first, { won_per_yen: null });
  applyRate(9.5, "2027-04-01");
  expect(getExpense(first)).toMatchObject({ won_per_yen: 9.5, rate_date: "2027-04-01" });
});

test("the link of a cut day stops working once the day is back in its trip", async () => {
  first.editTrip(tripId, { day_count: 1 });
  await first.sync();
  const { url } = await member.call(SHARE_ENDPOINTS.plan.putShare, {
    params: { id: getDayPlanId(tripId, 1) },
  });
  first.editTrip(tripId, { day_count: 2 });
  await first.sync();
  const params = { token: url.split("/").at(-1) };
  expect(await getResultCode(server.guest.call(getSharedPlan, { params }))).toBe("not_found");
});
