import { listSecretReaders } from "@/services/community/secretReaders";

test.each([
  ["buyer", null, ["seller"]],
  ["buyer", { author_nickname: "seller" }, ["seller"]],
  ["buyer", { author_nickname: "other" }, ["other", "seller"]],
  ["seller", null, []],
  ["seller", { author_nickname: "buyer" }, ["buyer"]],
  ["seller", { author_nickname: "seller", addressee_nickname: null }, []],
  ["seller", { author_nickname: "seller", addressee_nickname: "buyer" }, ["buyer"]],
])("the %s's secret reply to %j is read by %j", (writer, replyTo, expected) => {
  expect(listSecretReaders(writer, "seller", replyTo)).toEqual(expected);
});
