import { CHECKLIST_SOURCE } from "./checklists/lists";
import { DISASTER_SOURCE, SHELTER_CREDIT } from "./disaster/sources";
import { EMERGENCY_SOURCE } from "./emergency";
import { FESTIVAL_SOURCE } from "./festivals";
import { ITINERARY_SOURCE } from "./itineraries";
import { VOICE_CREDIT } from "./learning/voice";
import { AFTER_HOURS_CLINIC_SOURCE, HOSPITAL_SOURCE, POLICE_SOURCE } from "./places/sources";
import { SIZE_SOURCE } from "./sizes";
import { WARD_SOURCE } from "./wards";
import { WASTE_CREDIT, WASTE_SOURCE } from "./waste/streams";
import { WEATHER_CREDIT } from "./weatherCredit";
import { WORK_SOURCE } from "./work";

interface Credit {
  topic: string;
  name: string;
  license?: string;
  url?: string;
}

export const CREDITS: readonly Credit[] = [
  { topic: "합성 음성", name: VOICE_CREDIT, url: "https://creativecommons.org/licenses/by/3.0/" },
  WEATHER_CREDIT,
  {
    topic: "환율",
    name: "Frankfurter가 모은 각국 중앙은행 고시 환율",
    url: "https://github.com/lineofflight/frankfurter",
  },
  {
    topic: "주소 좌표",
    name: "出典: 国土交通省「位置参照情報」を加工して作成",
    url: "https://nlftp.mlit.go.jp/isj/",
  },
  {
    topic: "오사카부 경계",
    name: "出典: 国土交通省「国土数値情報（行政区域データ）」を加工して作成",
    url: "https://nlftp.mlit.go.jp/ksj/",
  },
  { topic: "긴급 전화", ...EMERGENCY_SOURCE },
  { topic: "재난 용어와 행동 요령", ...DISASTER_SOURCE },
  { topic: "대피 장소", ...SHELTER_CREDIT },
  { topic: "분리수거", name: WASTE_CREDIT, url: WASTE_SOURCE.url },
  { topic: "정착 준비", ...CHECKLIST_SOURCE },
  { topic: "최저임금과 비자", ...WORK_SOURCE },
  { topic: "구청과 공공시설", ...WARD_SOURCE, license: "CC BY, 마이도가 편집" },
  { topic: "경찰서", ...POLICE_SOURCE },
  {
    topic: "병원",
    name: "出典：厚生労働省「外国人患者を受け入れる医療機関の情報を取りまとめたリスト」「医療情報ネット（ナビイ）」オープンデータを加工して作成。位置の一部は国土地理院の住所検索APIによる。",
    license: "PDL 1.0",
    url: HOSPITAL_SOURCE.url,
  },
  { topic: "야간·휴일 진료소", ...AFTER_HOURS_CLINIC_SOURCE, license: "PDL 1.0" },
  {
    topic: "역과 노선",
    name: "駅データ: Seo-4d696b75/station_database を加工して作成",
    license: "CC BY-SA 4.0",
    url: "https://creativecommons.org/licenses/by-sa/4.0/",
  },
  {
    topic: "역의 한국어 이름",
    name: "TrainLCD/StationAPI, Copyright (c) 2019 TinyKitten",
    license: "MIT",
    url: "https://github.com/TrainLCD/StationAPI",
  },
  {
    topic: "명소 위치",
    name: "Wikidata (CC0), © OpenStreetMap contributors (ODbL)",
    url: "https://www.openstreetmap.org/copyright",
  },
  { topic: "축제", ...FESTIVAL_SOURCE },
  { topic: "추천 코스", ...ITINERARY_SOURCE, license: "위키데이터 CC0, Geolonia CC BY 4.0" },
  { topic: "사이즈", ...SIZE_SOURCE },
];
