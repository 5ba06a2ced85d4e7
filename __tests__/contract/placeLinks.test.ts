import { instagramField, linkField } from "@/contract/placeFields";

test.each([
  ["", ""],
  [" example.jp/메뉴 ", "https://example.jp/메뉴"],
  ["ＨＴＴＰ://example.jp", "http://example.jp"],
  ["https://example.jp/@salon", "https://example.jp/@salon"],
])("the link %j is stored as %j", (input, expected) => {
  expect(linkField.parse(input)).toBe(expected);
});

test.each([
  "javascript:alert(1)",
  "tel:110",
  "https://bank.jp@example.com",
  "전화로 예약",
  "https://",
  "https://example.jp\\.example.com",
])("the link %j is refused", (input) => {
  expect(linkField.safeParse(input).success).toBe(false);
});

test.each(["maido.osaka", "@Maido.Osaka", "https://www.instagram.com/maido.osaka/?igsh=1"])(
  "%s is stored as an Instagram user name",
  (input) => {
    expect(instagramField.parse(input)).toBe("maido.osaka");
  },
);
