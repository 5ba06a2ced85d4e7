import { listPlaces } from "@/contract/places";
import { fetchPostIds, submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber } from "@/test-utils/notices";
import { createVerifiedPlace } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

test("a post is found by its ward", async () => {
  const sale = await submitSale(await server.newMember(), { ward_id: "ikuno" });
  expect(await fetchPostIds(server.guest, { q: "이쿠노구" })).toEqual([sale.id]);
});

test("an alert reads a post's ward", async () => {
  const subscriber = await createSubscriber(server, "책상 나니와구");
  await submitSale(await server.newMember(), { title: "책상", ward_id: "naniwa" });
  expect(await collectPushes(server, subscriber.id)).toHaveLength(1);
});

test.each([
  ["Japanese name", "松葉亭", { name: "솔잎", name_ja: "松葉亭" }],
  [
    "price list",
    "매직",
    { name: "보라", category: "salon", prices: [{ name: "매직", yen: 9000 }] },
  ],
  ["departments", "眼科", { name: "한빛", category: "hospital", departments: ["ophthalmology"] }],
])("a place is found by its %s", async (_, q, fields) => {
  const place = await createVerifiedPlace(server, fields);
  const { items } = await server.guest.call(listPlaces, { query: { q } });
  expect(items.map(({ id }) => id)).toEqual([place.id]);
});
