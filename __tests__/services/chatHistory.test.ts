import fc from "fast-check";

import { appendMessage, mergeNewestPage, mergeOlderPage } from "@/services/chat/history";

const PAGE_SIZE = 3;

function listNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** The server's page that ends with `lastNumber`. */
function createPage(lastNumber: number) {
  const items = listNumbers(lastNumber)
    .slice(-PAGE_SIZE)
    .reverse()
    .map((number) => ({ number }));
  return { items, next_cursor: lastNumber > PAGE_SIZE ? "cursor" : null };
}

test("any mix of lost events, repeats, refetches and paging ends with each message once", () => {
  const step = fc.constantFrom("deliver", "lose", "repeat", "refetch", "loadOlder");
  const property = fc.property(fc.array(step, { maxLength: 60, size: "max" }), (steps) => {
    let history = mergeNewestPage(undefined, createPage(0));
    let lastNumber = 0;
    const actions = {
      lose: () => lastNumber++,
      refetch: () => (history = mergeNewestPage(history, createPage(lastNumber))),
      repeat: () => (history = appendMessage(history, { number: lastNumber }) ?? history),
      deliver: () => (history = appendMessage(history, { number: ++lastNumber }) ?? history),
      loadOlder() {
        if (history.hasOlder)
          history = mergeOlderPage(history, createPage(history.messages[0].number - 1));
      },
    };
    for (const name of steps) actions[name]();
    actions.refetch();
    while (history.hasOlder) actions.loadOlder();
    expect(history.messages.map(({ number }) => number)).toEqual(listNumbers(lastNumber));
  });
  fc.assert(property, { seed: 1 });
});

test("a refetch keeps the older pages that it reaches", () => {
  const history = mergeOlderPage(mergeNewestPage(undefined, createPage(6)), createPage(3));
  expect(mergeNewestPage(history, createPage(9)).messages).toHaveLength(9);
});
