import { getRevertingChanges, listPlaceChanges } from "@/services/places/placeChanges";

const PLACE = {
  name: "서울치과",
  category: "hospital",
  phone: null,
  lat: 34.66,
  lng: 135.5,
  departments: [],
  prices: [],
  photo_urls: ["a", "b"],
};

test.each([
  [{}, []],
  [{ category: "salon" }, [{ label: "분류", before: "병원", after: "미용실" }]],
  [{ phone: "06-1234-5678" }, [{ label: "전화번호", before: "없음", after: "06-1234-5678" }]],
  [{ lat: 34.67 }, [{ label: "위치", after: "약 1.1km 이동" }]],
  [{ photo_urls: ["a", "c"] }, [{ label: "사진", after: "1장 추가 · 1장 삭제" }]],
  [{ photo_urls: ["b", "a"] }, [{ label: "사진", after: "순서 바뀜" }]],
])("the edit %j is listed as %j", (edit, expected) => {
  expect(listPlaceChanges(PLACE, { ...PLACE, ...edit })).toEqual(expected);
});

test("a changed price is listed without the unchanged ones", () => {
  const perm = { name: "펌", yen: 9900 };
  const before = { ...PLACE, prices: [{ name: "커트", yen: 4400 }, perm] };
  const after = { ...PLACE, prices: [{ name: "커트", yen: 4950 }, perm] };
  expect(listPlaceChanges(before, after)).toEqual([
    { label: "가격", before: "커트 4,400엔", after: "커트 4,950엔" },
  ]);
});

test("withdrawing an edit sends only the fields that it changed", () => {
  expect(getRevertingChanges(PLACE, { phone: "06-1234-5678" })).toEqual({ phone: null });
});

test("withdrawing a move sends both coordinates", () => {
  expect(getRevertingChanges(PLACE, { lat: 34.67 })).toEqual({ lat: 34.66, lng: 135.5 });
});
