/** `id` is the key of a stored record, so it never changes. */
export const KIT_ITEMS: readonly { id: string; title: string; detail: string }[] = [
  {
    id: "water",
    title: "마실 물",
    detail: "가방에는 들 수 있는 만큼, 집에는 한 사람당 하루 3L씩 일주일분",
  },
  { id: "food", title: "비상식량", detail: "가방에는 데우지 않고 먹을 것, 집에는 일주일분" },
  { id: "documents", title: "여권·재류카드 사본", detail: "원본은 대피할 때 몸에 지녀요" },
  { id: "cash", title: "현금과 동전", detail: "정전되면 카드와 ATM을 못 쓸 수 있어요" },
  { id: "battery", title: "보조 배터리와 케이블", detail: "가끔 충전해 두세요" },
  { id: "medicine", title: "먹는 약과 구급용품", detail: "약 이름을 적은 종이도 함께" },
  { id: "light", title: "손전등과 라디오", detail: "여분의 건전지도 함께" },
  { id: "toilet", title: "휴대용 화장실", detail: "단수되면 변기를 못 써요" },
  { id: "hygiene", title: "위생용품", detail: "마스크, 물티슈, 칫솔, 생리대" },
  { id: "clothes", title: "옷과 방한용품", detail: "속옷, 우비, 핫팩, 보온 담요" },
  { id: "shoes", title: "운동화와 장갑", detail: "깨진 유리에 다치지 않게" },
  { id: "whistle", title: "호루라기", detail: "갇혔을 때 위치를 알려요" },
  { id: "contacts", title: "연락처를 적은 종이", detail: "가족, 총영사관, 만나기로 한 곳" },
  { id: "family", title: "가족에게 필요한 것", detail: "분유, 기저귀, 안경, 반려동물 사료" },
];
