import { geocodeAddress } from "@/contract/geocoding";
import { importAddressRecords } from "@/server/features/addresses/importer";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

/** Real names, each with an invented point of its own. */
const RECORDS = [
  ["大阪市中央区", "西心斎橋一丁目"],
  ["大阪市中央区", "西心斎橋二丁目"],
  ["大阪市中央区", "西心斎橋二丁目", "3"],
  ["大阪市中央区", "西心斎橋二丁目", "13"],
  ["大阪市中央区", "日本橋一丁目"],
  ["大阪市浪速区", "日本橋四丁目"],
  ["大阪市中央区", "難波三丁目"],
  ["大阪市中央区", "難波千日前"],
  ["大阪市中央区", "本町一丁目"],
  ["大阪市中央区", "上町"],
  ["大阪市中央区", "上町一丁目"],
  ["大阪市北区", "曾根崎二丁目"],
  ["大阪市淀川区", "十三本町一丁目"],
  ["大阪市天王寺区", "烏ケ辻一丁目"],
  ["大阪市北区", "角田町"],
  ["大阪市北区", "角田町", "2"],
  ["大阪市北区", "茶屋町", "2"],
  ["大阪市西区", "九条一丁目"],
  ["大阪市此花区", "西九条三丁目"],
  ["豊中市", "本町一丁目"],
  ["豊中市", "栄町"],
  ["池田市", "栄町"],
  ["門真市", "一番町"],
  ["門真市", "大字三番"],
  ["堺市堺区", "甲斐町東二丁"],
  ["三島郡島本町", "大字山崎"],
].map(([city, town, block = ""], index) => ({
  city,
  town,
  block,
  lat: 34.5 + index / 64,
  lng: 135.5,
}));

beforeAll(() => importAddressRecords(server.db, RECORDS));

function requestPoint(address) {
  return server.guest.call(geocodeAddress, { query: { address } });
}

/** The full name of the record that `address` resolves to. */
async function resolveName(address) {
  const point = await requestPoint(address);
  const { city, town, block } = RECORDS.find(({ lat }) => lat === point.lat);
  return city + town + block;
}

test("the response contains the imported lat and lng", async () => {
  expect(await requestPoint("西心斎橋1-2-3")).toEqual({ lat: 34.5, lng: 135.5 });
});

test.each([
  "大阪府大阪市中央区西心斎橋2丁目3番4号",
  "日本、〒542-0086 大阪府大阪市中央区西心斎橋２丁目３−４",
  "5420086大阪市中央区西心斎橋2-3-4",
  "住所：大阪市　中央区　西心斎橋　2-3-4",
  "주소: 大阪府, 大阪市, 中央区, 西心斎橋 2-3-4",
  "〒542-0086\n中央区西心斎橋2-3-4",
  "大阪市西心斎橋2-3-4",
  "西心斎橋2-3-4",
  "西心斎橋二丁目三番四号",
  "西心斎橋二ー三ー四",
  "西心斎橋2‐3–4",
  "西心斎橋2ㅡ3ㅡ4",
  "西心斎橋2の3の4",
  "西心斎橋 2 - 3 - 4",
  "西心斎橋02-03-04",
  "西心斎橋2丁目3番地",
  "西心斎橋2-3-4 第一難波ビル3F",
  "西心斎橋2-3 5階",
  "西心齋橋2-3-4",
])("%j resolves to block 3 of 西心斎橋二丁目", async (address) => {
  expect(await resolveName(address)).toBe("大阪市中央区西心斎橋二丁目3");
});

test.each([
  ["a two-digit kanji block", "西心斎橋二丁目十三番", "大阪市中央区西心斎橋二丁目13"],
  ["a block that was not imported", "西心斎橋2-99-1", "大阪市中央区西心斎橋二丁目"],
  ["a floor after the chome", "西心斎橋2丁目 3F", "大阪市中央区西心斎橋二丁目"],
  ["a building named with a numeral", "西心斎橋2丁目三井ビル", "大阪市中央区西心斎橋二丁目"],
  ["a town that starts with 日本", "日本橋1-2-3", "大阪市中央区日本橋一丁目"],
  ["a town that spans two wards", "日本橋4-2-3", "大阪市浪速区日本橋四丁目"],
  ["a town that starts with a numeral", "十三本町1-2-3", "大阪市淀川区十三本町一丁目"],
  ["a town that contains 番", "門真市一番町2-3", "門真市一番町"],
  ["a town named like a block", "大阪府門真市大字三番3番4号", "門真市大字三番"],
  ["a town named like a block, without 大字", "門真市三番120", "門真市大字三番"],
  ["a town without chome", "難波千日前3-4", "大阪市中央区難波千日前"],
  ["an underground mall", "北区角田町梅田地下街2-9", "大阪市北区角田町"],
  ["a building and no block", "北区角田町 阪急グランドビル 27F", "大阪市北区角田町"],
  ["丁目 in a town without chome", "北区茶屋町2丁目5", "大阪市北区茶屋町2"],
  ["a digit that starts the town", "西区9条1-2-3", "大阪市西区九条一丁目"],
  ["a digit inside the town", "〒554-0012 此花区西９条3丁目", "大阪市此花区西九条三丁目"],
  ["two digits in the town", "淀川区13本町1-2-3", "大阪市淀川区十三本町一丁目"],
  ["a lettered block", "上町A-3", "大阪市中央区上町"],
  ["a variant kanji", "曽根崎2-1-1", "大阪市北区曾根崎二丁目"],
  ["a small ヶ", "烏ヶ辻1-1-1", "大阪市天王寺区烏ケ辻一丁目"],
  ["a shared town name and no city", "本町1-2-3", "大阪市中央区本町一丁目"],
  ["a shared town name and its city", "豊中市本町1-2-3", "豊中市本町一丁目"],
  ["Sakai's 丁", "堺市堺区甲斐町東2丁1-3", "堺市堺区甲斐町東二丁"],
  ["no county and no 大字", "島本町山崎120", "三島郡島本町大字山崎"],
])("an address with %s resolves: %s", async (_, address, expectedName) => {
  expect(await resolveName(address)).toBe(expectedName);
});

test.each([
  ["an unknown town", "大阪市中央区幻町1-2-3"],
  ["an unknown town that ends with a known one", "幻本町1-2-3"],
  ["an unknown town that starts with a known one", "難波南3-1-1"],
  ["an unknown chome", "西心斎橋9-3-4"],
  ["a missing chome", "西心斎橋"],
  ["only a ward", "大阪市中央区"],
  ["the wrong ward", "大阪市北区西心斎橋2-3-4"],
  ["another prefecture", "東京都中央区日本橋1-2-3"],
  ["a town that two other cities share", "栄町1-2"],
  ["a malformed kanji numeral", "西心斎橋十十丁目"],
  ["no Japanese text", "2 Chome-3-4 Nishishinsaibashi"],
  ["a LIKE pattern", "西%2-3-4"],
])("an address with %s is not_found: %s", async (_, address) => {
  await expect(requestPoint(address)).rejects.toMatchObject({ status: 404, code: "not_found" });
});

test("an address over 200 characters is invalid_input", async () => {
  await expect(requestPoint("町".repeat(201))).rejects.toMatchObject({ code: "invalid_input" });
});
