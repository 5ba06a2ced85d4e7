import { getAddressHint } from "@/services/places/addressHint";

test.each([
  "오사카시 주오구 니시신사이바시 2-3-4",
  "2 Chome-3-4 Nishishinsaibashi, Chuo Ward",
  "일본 〒542-0086 Osaka, Nishishinsaibashi, 2 Chome−3−4 第一ビル 3F",
])("the hint for %s offers the pin", (address) => {
  expect(getAddressHint(address)).toContain("핀을 놓아 주세요");
});

test.each(["", "542-0086", "주소: 西心斎橋２-３-４ 3층", "中央区難波 Namba Parks"])(
  "the hint for %j is the default one",
  (address) => expect(getAddressHint(address)).toContain("위치를 찾아 드려요"),
);
