import { deleteAccount } from "@/contract/account";
import { createMeetupStop } from "@/contract/meetupStops";
import { changePlans } from "@/contract/plans";
import { getSharedPlan, SHARE_ENDPOINTS } from "@/contract/planShares";
import { updatePost } from "@/contract/posts";
import { shareSampleTrip } from "@/dev/sample/trips";
import { endRestoredSessions } from "@/server/infrastructure/identity/restore";
import { submitMeetup } from "@/test-utils/community";
import { createPlanChanges } from "@/test-utils/routes/bodies";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let owner, trip, params;

const fetchUrl = (url) => server.guest.inject({ url: new URL(url).pathname });
const fetchSharedTrip = () =>
  server.guest.call(getSharedPlan, { params: { token: trip.shareToken } });

async function fetchAllFormats() {
  const pages = await Promise.all([trip.url, `${trip.url}/calendar.ics`].map(fetchUrl));
  return [
    ...pages.map(({ body }) => body.replaceAll("\r\n ", "")),
    JSON.stringify(await fetchSharedTrip()),
  ];
}

async function sharePlan(stopFields = {}, body = undefined) {
  const [change] = createPlanChanges().changes;
  Object.assign(change.plan.stops[0], stopFields);
  await owner.call(changePlans, { body: { changes: [change] } });
  const response = await owner.inject({ method: "PUT", url: `/plans/${change.id}/share`, body });
  const savePlan = (plan) =>
    owner.call(changePlans, {
      body: { changes: [{ ...change, plan, edit: { ...change.edit, count: 2 } }] },
    });
  return { url: response.json().url, plan: change.plan, savePlan };
}

beforeEach(async () => {
  owner = await server.newMember();
  trip = await shareSampleTrip(owner, "2027-03-05");
  params = { id: trip.tripId };
});

test("a request without a body gives a random link under the public URL", async () => {
  expect((await sharePlan()).url).toMatch(
    /^https:\/\/maido\.example\.com\/share\/plans\/[\w-]{22}$/,
  );
});

test("a guest's page lists each day of the trip", async () => {
  const { body } = await fetchUrl(trip.url);
  expect(body).toMatch(/2일차 · 3월 6일 \(토\).*유니버설 스튜디오 재팬.*3일차/s);
});

test("the page has a link preview and is not indexed", async () => {
  const { body, headers } = await fetchUrl(trip.url);
  expect(body).toContain('<meta property="og:title" content="둘이서 오사카" />');
  expect(headers["x-robots-tag"]).toBe("noindex");
});

test("memos and costs are left out of every format by default", async () => {
  for (const text of await fetchAllFormats()) expect(text).not.toMatch(/예약 번호|항공권|준호/);
});

test("including memos keeps the link and shows them in every format", async () => {
  await owner.call(SHARE_ENDPOINTS.trip.putShare, { params, body: { include_memos: true } });
  for (const text of await fetchAllFormats()) expect(text).toContain("입장권 예약 번호 1234");
});

test("included costs have their totals and transfers", async () => {
  await owner.call(SHARE_ENDPOINTS.trip.putShare, { params, body: { include_costs: true } });
  expect((await fetchSharedTrip()).costs).toMatchObject({
    totals: { JPY: 87_345, KRW: 812_309 },
    transfers: [{ from_name: "준호", to_name: "작성자", amount: 181_560, currency: "KRW" }],
  });
});

test("the page shows an edit made after sharing", async () => {
  const { url, plan, savePlan } = await sharePlan();
  await savePlan({ ...plan, title: "바뀐 이름" });
  expect((await fetchUrl(url)).body).toContain("바뀐 이름");
});

test.each([
  ["a new time", { meet_at: "2100-01-01T11:30:00Z" }, { time: "20:30", memo: "" }],
  ["a cancellation", { closed: true }, { time: null, memo: "모임이 취소됐어요" }],
])("a shared stop shows %s of its meetup", async (_, body, expectedStop) => {
  const host = await server.newMember();
  const post = await submitMeetup(host, { meet_at: "2100-01-01T10:00:00Z" });
  const { url, plan, savePlan } = await sharePlan();
  const stops = [{ ...plan.stops[0], ...createMeetupStop(post, post.meet_at) }];
  await savePlan({ ...plan, date: "2100-01-01", stops });

  await host.call(updatePost, { params: { id: post.id }, body });

  const token = url.split("/").at(-1);
  const { days } = await server.guest.call(getSharedPlan, { params: { token } });
  expect(days[0].stops).toMatchObject([expectedStop]);
});

test("a stop's name stays text in the page and its directions link", async () => {
  const { url } = await sharePlan({ name: '"><script>&origin=x', lat: null, lng: null });
  expect((await fetchUrl(url)).body).not.toMatch(/<script>|href="[^"]*&amp;origin/);
});

test("the calendar has a stop's time in Japan as UTC", async () => {
  const { body } = await fetchUrl(`${trip.url}/calendar.ics`);
  const event = body
    .split("BEGIN:VEVENT")
    .find((text) => text.includes("SUMMARY:유니버설 스튜디오 재팬\r\n"));
  expect(event).toContain("DTSTART:20270305T230000Z");
});

test("the calendar has an all-day event for each day", async () => {
  const { body } = await fetchUrl(`${trip.url}/calendar.ics`);
  expect(body.match(/(?<=DTSTART;VALUE=DATE:)\d+/g)).toEqual([
    "20270305",
    "20270306",
    "20270307",
    "20270308",
  ]);
});

test("the calendar truncates a long memo", async () => {
  const { url } = await sharePlan({ memo: "가".repeat(500) }, { include_memos: true });
  const { body } = await fetchUrl(`${url}/calendar.ics`);
  expect(body.replaceAll("\r\n ", "")).toContain(`DESCRIPTION:${"가".repeat(299)}…\r\n`);
});

test("a withdrawn link stays closed when the trip is shared again", async () => {
  await owner.call(SHARE_ENDPOINTS.trip.deleteShare, { params });
  await owner.call(SHARE_ENDPOINTS.trip.putShare, { params, body: {} });
  expect((await fetchUrl(trip.url)).statusCode).toBe(404);
  expect((await fetchUrl(`${trip.url}/calendar.ics`)).statusCode).toBe(404);
  expect(await getResultCode(fetchSharedTrip())).toBe("not_found");
});

test("deleting the plan closes its link", async () => {
  const { url, savePlan } = await sharePlan();
  await savePlan(null);
  expect((await fetchUrl(url)).statusCode).toBe(404);
});

test("deleting the account closes its links", async () => {
  await owner.call(deleteAccount);
  expect((await fetchUrl(trip.url)).statusCode).toBe(404);
});

test("a restore from a dump closes every link", async () => {
  await server.pool.query("update restore_marker set fingerprint = 'restored'");
  await endRestoredSessions(server.db, server.clock.now());
  expect((await fetchUrl(trip.url)).statusCode).toBe(404);
});

test.each([
  ["page", "/share/plans/:token", "192.0.2.1"],
  ["calendar", "/share/plans/:token/calendar.ics", "192.0.2.2"],
  ["JSON", getSharedPlan.url, "192.0.2.3"],
])(
  "the %s is refused to a network that has read its quota",
  async (_format, path, remoteAddress) => {
    await server.limits.consumePoints("sharedItemsFromNetwork", 20_000, remoteAddress);
    const url = path.replace(":token", trip.shareToken);
    expect((await server.guest.inject({ url, remoteAddress })).statusCode).toBe(429);
  },
);
