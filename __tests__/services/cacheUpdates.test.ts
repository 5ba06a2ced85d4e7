import { listComments } from "@/contract/comments";
import { getPost, listMyPosts, listPosts } from "@/contract/posts";
import { createQueryClient, getQueryKey, invalidateEndpoints } from "@/services/api/cache";
import { patchItem, removeItem, updateList } from "@/services/api/cacheUpdates";
import { applyOptimisticUpdate, applyUpdate } from "@/services/api/cacheWriter";
import { POST_QUERIES } from "@/services/api/queryGroups";

const PAGES_KEY = [...getQueryKey(listPosts, { query: { board: "trade" } }), "pages"];
const LIST_KEY = getQueryKey(listMyPosts, { query: {} });
const DETAIL_KEY = getQueryKey(getPost, { params: { id: "desk" } });
const CHAIR = { id: "chair", trade_status: "open" };
const DESK = { id: "desk", trade_status: "open" };
const SOLD_DESK = { id: "desk", trade_status: "sold" };

let queryClient;
beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(PAGES_KEY, {
    pages: [
      { items: [CHAIR], next_cursor: "1" },
      { items: [DESK], next_cursor: "2" },
    ],
    pageParams: [undefined, "1"],
  });
  queryClient.setQueryData(LIST_KEY, { items: [DESK], next_cursor: null });
  queryClient.setQueryData(DETAIL_KEY, DESK);
});
afterEach(() => queryClient.clear());

const getPagedItems = () => queryClient.getQueryData(PAGES_KEY).pages.flatMap(({ items }) => items);
const patchStatus = (id, trade_status) => patchItem(POST_QUERIES, id, { trade_status });

test("a patch reaches paged lists, whole lists and the detail", () => {
  applyUpdate(queryClient, patchStatus("desk", "sold"));
  expect(getPagedItems()).toEqual([CHAIR, SOLD_DESK]);
  expect(queryClient.getQueryData(LIST_KEY).items).toEqual([SOLD_DESK]);
  expect(queryClient.getQueryData(DETAIL_KEY)).toEqual(SOLD_DESK);
});

test("a removal keeps the cursor of the next page", () => {
  applyUpdate(queryClient, removeItem(POST_QUERIES, "desk"));
  expect(getPagedItems()).toEqual([CHAIR]);
  expect(queryClient.getQueryData(PAGES_KEY).pages.at(-1).next_cursor).toBe("2");
});

test("`updateList` changes only the lists that match its input", () => {
  const keys = ["desk", "chair"].map((id) => getQueryKey(listComments, { params: { id } }));
  for (const key of keys) queryClient.setQueryData(key, { items: [] });
  applyUpdate(
    queryClient,
    updateList(listComments, { params: { id: "desk" } }, () => [{ id: "new" }]),
  );
  expect(keys.map((key) => queryClient.getQueryData(key).items)).toEqual([[{ id: "new" }], []]);
});

test("a patch leaves an invalidated list due for its refetch", () => {
  invalidateEndpoints(queryClient, [listPosts]);
  applyUpdate(queryClient, patchStatus("desk", "sold"));
  expect(queryClient.getQueryState(PAGES_KEY).isInvalidated).toBe(true);
});

test("a response that was requested before a patch does not undo it", async () => {
  const request = queryClient.fetchQuery({
    queryKey: DETAIL_KEY,
    queryFn: async () => ({ ...DESK, title: "책상" }),
    staleTime: 0,
  });
  applyUpdate(queryClient, patchStatus("desk", "sold"));
  await request;
  expect(queryClient.getQueryData(DETAIL_KEY)).toEqual({ ...SOLD_DESK, title: "책상" });
});

test("an optimistic patch shows until it is rolled back", () => {
  const update = applyOptimisticUpdate(queryClient, patchStatus("desk", "sold"));
  expect(getPagedItems()).toEqual([CHAIR, SOLD_DESK]);
  update.rollBack();
  expect(getPagedItems()).toEqual([CHAIR, DESK]);
});

test("a rollback restores a removed item at its index", () => {
  applyOptimisticUpdate(queryClient, removeItem(POST_QUERIES, "chair")).rollBack();
  expect(getPagedItems()).toEqual([CHAIR, DESK]);
});

test("a rollback keeps a later update that was committed", () => {
  const failedUpdate = applyOptimisticUpdate(queryClient, patchStatus("chair", "sold"));
  applyOptimisticUpdate(queryClient, patchStatus("desk", "sold")).commit();
  failedUpdate.rollBack();
  expect(getPagedItems()).toEqual([CHAIR, SOLD_DESK]);
});

test("two overlapping patches that both fail leave the original value", () => {
  const first = applyOptimisticUpdate(queryClient, patchStatus("desk", "sold"));
  const second = applyOptimisticUpdate(queryClient, patchStatus("desk", "open"));
  first.rollBack();
  second.rollBack();
  expect(queryClient.getQueryData(DETAIL_KEY)).toEqual(DESK);
});

test("a rollback restores nothing after the cache was reset for another member", async () => {
  const update = applyOptimisticUpdate(queryClient, patchStatus("desk", "sold"));
  await queryClient.resetQueries();
  update.rollBack();
  expect(queryClient.getQueryData(LIST_KEY)).toBeUndefined();
});
