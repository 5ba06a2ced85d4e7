import { isAddressOutsideOsaka, isPointOutsideOsaka } from "@/contract/prefecture";

test.each([
  ["神戸市中央区三宮町1-1", true],
  ["〒650-0021 兵庫県神戸市中央区", true],
  ["日本、〒６００-８２１６ 京都府京都市下京区", true],
  ["고베시 주오구 산노미야초", true],
  ["中央区本町1-1 兵庫県人会館", false],
  ["茨木市奈良町1", false],
  ["日本橋1-1", false],
])("isAddressOutsideOsaka(%s) is %s", (address, expected) => {
  expect(isAddressOutsideOsaka(address)).toBe(expected);
});

test.each([
  ["Sannomiya", true, 34.6946, 135.1955],
  ["Amagasaki", true, 34.7186, 135.4173],
  ["JR Amagasaki", true, 34.7318, 135.4317],
  ["Ikoma", true, 34.6932, 135.6979],
  ["Kawanishi-Noseguchi", true, 34.8276, 135.4131],
  ["Arashiyama", true, 35.0094, 135.6668],
  ["Namba", false, 34.6666, 135.5003],
  ["Kansai Airport", false, 34.4347, 135.244],
  ["Itami Airport", false, 34.7909, 135.4417],
  ["Yumeshima", false, 34.652, 135.389],
  ["Nose", false, 34.9724, 135.4142],
])("isPointOutsideOsaka(%s) is %s", (_name, expected, lat, lng) => {
  expect(isPointOutsideOsaka({ lat, lng })).toBe(expected);
});
