import { insertComment, removeComment } from "@/services/community/commentList";

/** "a" starts a thread, and "a1" is a reply in it. */
const createComment = (id) => ({
  id,
  parent_id: id.length > 1 ? id[0] : null,
  body: id,
  deleted: false,
});
const getIds = (comments) => comments.map(({ id }) => id);
const COMMENTS = ["a", "a1", "b"].map(createComment);

test.each([
  ["a comment goes last", "c", false, ["a", "a1", "b", "c"]],
  ["a reply ends its thread", "a2", true, ["a", "a1", "a2", "b"]],
  ["a comment is left to the next page", "c", true, ["a", "a1", "b"]],
  ["a reply to the last loaded thread is left to the next page", "b1", true, ["a", "a1", "b"]],
  ["a comment that is already listed is not repeated", "b", false, ["a", "a1", "b"]],
])("on insertion, %s", (_title, id, hasNextPage, expectedIds) => {
  expect(getIds(insertComment(COMMENTS, createComment(id), hasNextPage))).toEqual(expectedIds);
});

test("a comment without replies is removed", () => {
  expect(getIds(removeComment(COMMENTS, "b", false))).toEqual(["a", "a1"]);
});

test("a comment with replies becomes a stub without its text", () => {
  expect(removeComment(COMMENTS, "a", false)[0]).toMatchObject({ deleted: true, body: null });
});

test("a stub is removed with its last reply", () => {
  const withStub = removeComment(COMMENTS, "a", false);
  expect(getIds(removeComment(withStub, "a1", false))).toEqual(["b"]);
});

test("a comment whose replies may be on the next page becomes a stub", () => {
  expect(removeComment(COMMENTS, "b", true).at(-1)).toMatchObject({ id: "b", deleted: true });
});
