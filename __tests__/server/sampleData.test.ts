import {
  listHiddenTargets,
  listReportedTargets,
  listSuspendedMembers,
} from "@/contract/moderation";
import { RESTORABLE_TYPES, TARGET_TYPES } from "@/contract/reports";
import { loadSampleData } from "@/dev/sample/load";
import { SAMPLE_MEMBERS, SUSPENDED_MEMBER } from "@/dev/sample/members";
import { startTestServer } from "@/test-utils/server";

let server, moderator;

beforeAll(async () => {
  server = await startTestServer();
  await loadSampleData(server.databaseUrl, { photoDirectory: server.photoDirectory });
  moderator = await server.newMember(SAMPLE_MEMBERS.moderator);
});
afterAll(() => server.close());

test("the sample queue has a report of each target type", async () => {
  const { items } = await moderator.call(listReportedTargets, { query: {} });
  expect(new Set(items.map(({ target_type }) => target_type))).toEqual(new Set(TARGET_TYPES));
});

test.each(RESTORABLE_TYPES)("the sample data has a hidden %s", async (target_type) => {
  const { items } = await moderator.call(listHiddenTargets, { query: { target_type } });
  expect(items).toHaveLength(1);
});

test("the sample data has a suspended member", async () => {
  const { items } = await moderator.call(listSuspendedMembers);
  expect(items).toMatchObject([{ nickname: SUSPENDED_MEMBER.nickname }]);
});
