import { splitLinks } from "@/services/ui/links";

function listLinks(text, expectedType) {
  return splitLinks(text).flatMap((segment) => (segment.type === expectedType ? segment.text : []));
}

test.each([
  ["https://example.com/join에서 신청해요", "https://example.com/join"],
  ["https://example.com을 보세요", "https://example.com"],
  ["https://example.com/에서", "https://example.com/"],
  ["https://example.com/로 오세요", "https://example.com/"],
  ["여기http://example.com/a?b=1&c=2#d.", "http://example.com/a?b=1&c=2#d"],
  ["신청서(https://example.com/form)를 내요", "https://example.com/form"],
  ["[지도](https://example.com/map)link", "https://example.com/map"],
  ["[https://example.com/a(b]", "https://example.com/a(b"],
  ["https://example.com/form(신청서)", "https://example.com/form"],
  ['"https://example.com/form"!?', "https://example.com/form"],
  ["https://example.com:8080^^", "https://example.com:8080"],
  ["https://example.com/@34.6,135.5/data=!3m1, 여기", "https://example.com/@34.6,135.5/data=!3m1"],
  ["https://example.com/a_(b)", "https://example.com/a_(b)"],
  ["https://example.com/wiki/오사카_성 참고", "https://example.com/wiki/오사카_성"],
  ["https://example.com/wiki/마을에서 봤어요", "https://example.com/wiki/마을"],
  ["「https://example.com/joinから」", "https://example.com/join"],
  ["https://example.com/a\u202egpj.exe", "https://example.com/a"],
])("finds the URL in %s", (text, expected) => {
  expect(listLinks(text, "url")).toEqual([expected]);
});

test.each([
  "080-1234-5678",
  "08012345678",
  "06-1234-5678",
  "06(1234)5678",
  "0120-123-456",
  "010.1234.5678",
  "02-123-4567",
  "+81 80 1234 5678",
  "+82-10-1234-5678",
  "０８０－１２３４－５６７８",
  "080ー1234ー5678",
])("finds the phone number %s", (phoneNumber) => {
  expect(listLinks(`연락은${phoneNumber}로 주세요.`, "phone")).toEqual([phoneNumber]);
});

test.each([
  "javascript:alert(1)",
  "maido://post/1",
  "ftp://example.com",
  "www.example.com",
  "mina@example.com",
  "08012345678@example.com",
  "<b>굵게</b> [링크](example.com)",
  "https://",
  "2027-01-09 0900-1800",
  "〒542-0076 난바 3-1-2",
  "10,000,000엔",
  "계좌 012-345678-90-123",
])("leaves %s as text", (text) => {
  expect(splitLinks(text)).toEqual([{ type: "text", text }]);
});

test("keeps the order of links and the text between them", () => {
  expect(splitLinks("https://example.com/08012345678\n또는 080-1234-5678!")).toEqual([
    { type: "url", text: "https://example.com/08012345678" },
    { type: "text", text: "\n또는 " },
    { type: "phone", text: "080-1234-5678" },
    { type: "text", text: "!" },
  ]);
});
