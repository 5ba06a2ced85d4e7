import { listPlaces } from "@/contract/places";
import { listPopularTerms } from "@/contract/popularTerms";
import { loadSampleData } from "@/dev/sample/load";
import { setUpTestServer } from "@/test-utils/server";

const LOAD_TIMEOUT_MS = 120_000;

const server = setUpTestServer();

beforeAll(
  () => loadSampleData(server.databaseUrl, { photoDirectory: server.photoDirectory }),
  LOAD_TIMEOUT_MS,
);

test("a sample place is listed at its town's point", async () => {
  const { items } = await server.guest.call(listPlaces, { query: { q: "솔잎 치과" } });
  expect(items).toMatchObject([{ status: "verified", lat: 34.661, lng: 135.4991 }]);
});

test("all ten sample terms are ranked", async () => {
  const { items } = await server.guest.call(listPopularTerms);
  expect(items).toHaveLength(10);
});
