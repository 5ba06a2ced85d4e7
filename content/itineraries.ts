import { findSight } from "./sights/sights";
import type { Source } from "./source";

export type ItineraryStop = {
  sightId: string;
  name: string;
  lat: number;
  lng: number;
  minutes: number;
  tip: string;
};
export type Itinerary = {
  id: string;
  title: string;
  area: string;
  summary: string;
  stops: readonly ItineraryStop[];
};

function createStop(sightId: string, tip: string): ItineraryStop {
  const sight = findSight(sightId);
  if (!sight) throw new Error(`Unknown sightId "${sightId}" in an itinerary`);
  const { name_ko, lat, lng, minutes } = sight;
  return { sightId, name: name_ko, lat, lng, minutes, tip };
}

// prettier-ignore
export const ITINERARIES: readonly Itinerary[] = [
  {
    id: "dotonbori",
    title: "도톤보리와 난바",
    area: "미나미",
    summary: "시장에서 먹고 골목을 걷다가 글리코 간판 앞에 서는, 오사카 첫날에 어울리는 코스예요.",
    stops: [
      createStop("namba-yasaka", "입을 크게 벌린 사자 머리 무대가 유명해요."),
      createStop("sennichimae", "난카이 난바역에서 출발해 주방 도구 상점가를 구경해요."),
      createStop("den-den-town", "전자 제품, 게임, 피규어 가게가 모인 거리예요."),
      createStop("kuromon-market", "해산물로 점심을 먹기 좋아요. 일요일 영업은 가게에 확인해 주세요."),
      createStop("hozenji", "이끼 덮인 불상에 물을 끼얹으며 소원을 빌어요."),
      createStop("dotonbori", "글리코 간판은 에비스 다리 위에서 잘 보여요."),
      createStop("shinsaibashi", "지붕이 있는 상점가라 비 오는 날에도 걷기 편해요."),
      createStop("amerikamura", "삼각공원 둘레에 구제 옷 가게와 카페가 많아요."),
    ],
  },
  {
    id: "osaka-castle",
    title: "오사카성 역사 산책",
    area: "오사카성",
    summary: "고대 궁터에서 천수각까지, 공원을 가로지르며 오사카의 역사를 따라가요.",
    stops: [
      createStop("naniwa-palace", "고대 궁궐이 있던 자리로, 지금은 넓은 공원이에요."),
      createStop("history-museum", "위층 창으로 오사카성이 보여요. 화요일과 12월 28일–1월 4일에 쉬어요."),
      createStop("nishinomaru-garden", "잔디밭 너머로 천수각이 보이는 벚꽃 명소예요. 쉬는 날은 정원에 확인해 주세요."),
      createStop("osaka-castle", "맨 위 전망대부터 보고 내려오면 편해요. 연말연시 개관은 천수각에 확인해 주세요."),
      createStop("peace-osaka", "오사카 공습을 기록한 자료관이에요. 휴관일은 자료관에 확인해 주세요."),
      createStop("morinomiya-shrine", "모리노미야역 가까이에 있어 돌아가는 길에 들르기 좋아요."),
    ],
  },
  {
    id: "umeda",
    title: "우메다 골목과 야경",
    area: "우메다",
    summary: "옛 거리와 카페 골목을 지나 쇼핑을 하고, 공중정원의 야경으로 하루를 마쳐요.",
    stops: [
      createStop("housing-museum", "에도 시대 거리를 실물 크기로 걸어요. 화요일과 연말연시에 쉬어요."),
      createStop("nakazakicho", "역 둘레 골목에 옛집을 고친 카페가 많아요. 주택가이니 조용히 걸어 주세요."),
      createStop("hep-five", "쇼핑몰 위의 빨간 관람차예요. 점검으로 쉬는지 시설에 확인해 주세요."),
      createStop("ohatsu-tenjin", "먹자골목 끝에 있는, 인연을 비는 신사예요."),
      createStop("osaka-station", "백화점 지하 식품관에서 간식과 선물을 고르기 좋아요."),
      createStop("grand-front", "오사카역 북쪽으로 이어지는 쇼핑몰이에요."),
      createStop("umeda-sky-building", "해 지기 전에 올라가면 노을과 야경을 함께 볼 수 있어요."),
    ],
  },
  {
    id: "tennoji",
    title: "덴노지와 신세카이",
    area: "덴노지",
    summary: "오래된 절과 복고풍 거리, 초고층 전망대를 하루에 둘러봐요.",
    stops: [
      createStop("shitennoji", "쇼토쿠 태자가 세웠다고 전하는 절이에요."),
      createStop("yasui-shrine", "무장 사나다 유키무라가 최후를 맞았다고 전하는 곳이에요."),
      createStop("tsutenkaku", "전망대의 빌리켄 상은 발바닥을 만지면 복이 온다고 해요."),
      createStop("shinsekai", "구시카쓰 골목이에요. 함께 쓰는 소스에는 한 번만 찍어요."),
      createStop("tennoji-zoo", "신세카이 쪽에도 입구가 있어요. 쉬는 날은 동물원에 확인해 주세요."),
      createStop("city-art-museum", "전시 일정과 휴관일은 미술관에 확인해 주세요."),
      createStop("tennoji-park", "잔디 광장 덴시바에서 잠깐 쉬어 가요."),
      createStop("abeno-harukas", "전망대에서 오늘 걸은 길을 내려다봐요."),
    ],
  },
  {
    id: "bay",
    title: "가이유칸과 바닷바람",
    area: "덴포잔",
    summary: "수족관, 유람선, 관람차가 가까이 모여 있어 아이와 함께 가기 좋아요.",
    stops: [
      createStop("minato-sumiyoshi", "뱃길의 안전을 빌어 온 항구의 신사예요."),
      createStop("tempozan-park", "낮기로 유명한 산, 덴포잔의 정상 표지를 찾아보세요."),
      createStop("kaiyukan", "고래상어가 사는 수족관이에요. 예약과 휴관일은 가이유칸에 확인해 주세요."),
      createStop("santa-maria", "범선 모양의 배로 항구를 돌아요. 운항 여부는 매표소에 확인해 주세요."),
      createStop("tempozan-wheel", "바다로 지는 해가 보여요. 바람이 센 날은 운행하는지 매표소에 확인해 주세요."),
    ],
  },
  {
    id: "tsuruhashi",
    title: "쓰루하시와 코리아타운",
    area: "이쿠노",
    summary: "재일동포가 일궈 온 동네를 걸으며 김치와 반찬도 장만해요.",
    stops: [
      createStop("tsuruhashi-market", "역을 나서면 고깃집과 김치 가게 골목이 이어져요. 수요일 영업은 가게에 확인해 주세요."),
      createStop("himekoso-shrine", "신라에서 건너온 여신의 전설이 전하는 곳이에요."),
      createStop("miyukimori-shrine", "코리아타운 서쪽 입구에 있는 신사예요."),
      createStop("koreatown", "한국 식재료와 길거리 음식이 가득해요. 닫는 시간은 가게에 확인해 주세요."),
      createStop("tsurunohashi", "쓰루하시라는 이름이 비롯된 옛 다리의 자리예요."),
      createStop("momodani-arcade", "동네 상점가를 따라 걸으면 JR 모모다니역이 나와요."),
    ],
  },
];

export const ITINERARY_NOTE =
  "모든 장소의 위치를 공개 자료로 확인했어요. 머무는 시간은 어림값이고 이동 시간은 들어 있지 않아요.";

export const ITINERARY_SOURCE: Source = {
  name: "위키데이터, 오사카시 오픈 데이터, Geolonia 주소 데이터 등 공개 좌표",
  readOn: "2027-01-07",
};
