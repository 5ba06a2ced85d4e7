import { z } from "zod";

import { COLLECTIONS } from "@/contract/collections";
import { MAX_RECORD_BYTES, RECORDS_PER_REQUEST } from "@/contract/records";
import { dropRequest, dropResponse, setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const NOTES = {
  schema: z.object({ title: z.string(), memo: z.string().nullish() }),
  maxRecords: 3 * RECORDS_PER_REQUEST,
};
const NOTE = { title: "original", memo: "original" };

const { server, startGuestDevice, startMemberDevice } = setUpSyncTests();
let member, first, second;

function getNote(device) {
  return device.getRecords("notes").get("note");
}

function addNotes(device, noteCount) {
  for (let index = 0; index < noteCount; index++) device.saveRecord("notes", `${index}`, NOTE);
}

beforeEach(async () => {
  member = await server.newMember();
  first = await startMemberDevice(member);
  second = await startMemberDevice(member);
  for (const collections of [COLLECTIONS, first.COLLECTIONS, second.COLLECTIONS])
    collections.notes = NOTES;
  first.saveRecord("notes", "note", NOTE);
  await syncInOrder(first, second);
});

test("concurrent changes to different fields are both kept", async () => {
  first.saveRecord("notes", "note", { ...NOTE, title: "A" });
  second.saveRecord("notes", "note", { ...NOTE, memo: "B" });
  await syncInOrder(first, second, first);
  expect([first, second].map(getNote)).toEqual(Array(2).fill({ title: "A", memo: "B" }));
});

test("of two changes to one field, the last to arrive wins", async () => {
  first.saveRecord("notes", "note", { title: "A" });
  second.saveRecord("notes", "note", { title: "B" });
  await syncInOrder(first, second, first);
  expect(getNote(first).title).toBe("B");
});

test("a cleared field reaches the other device", async () => {
  first.saveRecord("notes", "note", { memo: null });
  await syncInOrder(first, second);
  expect(getNote(second).memo).toBeNull();
});

test("an older app keeps a field that it does not know", async () => {
  second.COLLECTIONS.notes = { ...NOTES, schema: NOTES.schema.omit({ memo: true }) };
  second.saveRecord("notes", "note", { title: "B" });
  await syncInOrder(second, first);
  expect(getNote(first)).toEqual({ title: "B", memo: "original" });
});

test("a field that the server does not know syncs after the server's upgrade", async () => {
  first.COLLECTIONS.notes = { ...NOTES, schema: NOTES.schema.extend({ color: z.string() }) };
  second.COLLECTIONS.notes = first.COLLECTIONS.notes;
  first.saveRecord("notes", "note", { color: "red" });
  await first.sync();
  COLLECTIONS.notes = first.COLLECTIONS.notes;
  await syncInOrder(first, second);
  expect(getNote(second).color).toBe("red");
});

test("a deletion reaches the other device", async () => {
  first.deleteRecord("notes", "note");
  await syncInOrder(first, second);
  expect(getNote(second)).toBeUndefined();
});

test.each([
  ["first", () => syncInOrder(first, second, first)],
  ["last", () => syncInOrder(second, first)],
])("an edit wins over a concurrent deletion that arrives %s", async (_order, syncDevices) => {
  first.deleteRecord("notes", "note");
  second.saveRecord("notes", "note", { memo: "B" });
  await syncDevices();
  expect(getNote(first)).toEqual({ title: "original", memo: "B" });
});

test("an offline change that is reverted overwrites nothing", async () => {
  first.saveRecord("notes", "note", { title: "A" });
  await first.sync(dropRequest);
  first.saveRecord("notes", "note", { title: "original" });
  second.saveRecord("notes", "note", { title: "B" });
  await syncInOrder(second, first);
  expect(getNote(first).title).toBe("B");
});

test("a change that is reverted after a lost response is reverted in the account", async () => {
  first.saveRecord("notes", "note", { title: "A" });
  await first.sync(dropResponse);
  first.saveRecord("notes", "note", { title: "original" });
  await syncInOrder(first, second);
  expect(getNote(second).title).toBe("original");
});

test("a deletion after a lost response does not conflict with the device's own edit", async () => {
  first.saveRecord("notes", "note", { title: "A" });
  await first.sync(dropResponse);
  first.deleteRecord("notes", "note");
  await syncInOrder(first, second);
  expect(getNote(second)).toBeUndefined();
});

test("a retried change does not overwrite a later one", async () => {
  first.saveRecord("notes", "note", { title: "earlier" });
  await first.sync(dropResponse);
  second.saveRecord("notes", "note", { title: "later" });
  await syncInOrder(second, first);
  expect(getNote(first).title).toBe("later");
});

test("a change made during a request is kept", async () => {
  first.saveRecord("notes", "note", { title: "A" });
  await first.sync((send, { method }) =>
    send().finally(() => method === "POST" && first.saveRecord("notes", "note", { memo: "B" })),
  );
  await syncInOrder(first, second);
  expect(getNote(second)).toEqual({ title: "A", memo: "B" });
});

test("more records than one request holds reach the other device", async () => {
  addNotes(first, NOTES.maxRecords - 1);
  await syncInOrder(first, second);
  expect(second.getRecords("notes").size).toBe(NOTES.maxRecords);
});

test("the phone refuses a record past the collection's limit", () => {
  addNotes(first, NOTES.maxRecords - 1);
  expect(first.saveRecord("notes", "extra", NOTE)).toBe("too_many");
});

test.each([
  ["invalid", { title: 1 }],
  ["too_large", { title: "a".repeat(MAX_RECORD_BYTES) }],
])("the phone refuses a record that is %s", (reason, fields) => {
  expect(first.saveRecord("notes", "note", fields)).toBe(reason);
});

test("a record that the server refuses as too many syncs after a deletion", async () => {
  addNotes(first, NOTES.maxRecords - 1);
  second.saveRecord("notes", "extra", NOTE);
  await syncInOrder(first, second, second);
  expect(second.messages).toHaveLength(1);

  second.deleteRecord("notes", "note");
  await syncInOrder(second, first);
  expect(first.getRecords("notes").get("extra")).toEqual(NOTE);
});

test("a guest's checklist settings of version 1.0.0 merge into the account's", async () => {
  first.saveChecklistSettings({ departure: "2028-03-31" });
  const guest = await startGuestDevice();
  guest.useLegacyChecklistSettingsStore.setState({
    selection: { listId: "expat", profileType: null },
    wardId: "naniwa",
    move_in: "2027-04-01",
  });
  await guest.migrateChecklistSettings();
  await guest.restart();
  await guest.signIn(member);
  await syncInOrder(first, guest, second);
  expect(second.getSettings()).toEqual({
    selection: { list_id: "expat", profile_type: null },
    ward_id: "naniwa",
    move_in: "2027-04-01",
    departure: "2028-03-31",
  });
});
