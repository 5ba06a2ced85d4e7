import { getSignOutPrompt } from "@/services/account/signOutPrompt";

test.each([
  { hasUnsyncedChanges: false, hasUnsentMessages: false },
  { hasUnsyncedChanges: true, hasUnsentMessages: false },
  { hasUnsyncedChanges: false, hasUnsentMessages: true },
  { hasUnsyncedChanges: true, hasUnsentMessages: true },
])("the prompt for %j names exactly the data that is lost", (pendingData) => {
  const { message } = getSignOutPrompt(pendingData);
  expect(message).toContain("긴급용 내 주소");
  expect(message.includes("저장하지 못한")).toBe(pendingData.hasUnsyncedChanges);
  expect(message.includes("보내지 못한")).toBe(pendingData.hasUnsentMessages);
});
