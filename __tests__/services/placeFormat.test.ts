import { formatDistance, formatPlaceMeta } from "@/services/places/placeFormat";

test.each([
  [0, "10m"],
  [184, "180m"],
  [996, "1km"],
  [1240, "1.2km"],
])("%d metres is formatted as %s", (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

test.each([
  ["大阪市中央区難波3-1", "맛집 · 주오구"],
  ["大阪市東住吉区駒川1-1", "맛집 · 히가시스미요시구"],
  ["오사카시 니시요도가와구", "맛집 · 니시요도가와구"],
  ["堺市北区中百舌鳥町1-1", "맛집"],
  ["西心斎橋2-3-4", "맛집"],
])("address %s is summarized as %s", (address, expected) => {
  expect(formatPlaceMeta({ category: "restaurant", address })).toBe(expected);
});
