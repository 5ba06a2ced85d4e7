import type { Source } from "@/content/source";

export const JMA_KOREAN_URL = "https://www.data.jma.go.jp/multi/index.html?lang=kr";
export const CITY_MAP_URL = "https://www.mapnavi.city.osaka.lg.jp/osakacity/PositionSelect?mid=3";

export const DISASTER_SOURCE: Source = {
  name: "일본 기상청 다국어 사전과 오사카시 방재 안내를 바탕으로 작성",
  url: "https://www.data.jma.go.jp/developer/multilingual.html",
  asOf: "2026-11-12",
};

export const MESSAGE_DIAL_CREDIT = {
  name: "NTT 서일본",
  url: "https://www.ntt-west.co.jp/dengon/qa/",
};

export const SHELTER_CREDIT = {
  name: "国土地理院「指定緊急避難場所・指定避難所データ」を加工して作成",
  url: "https://www.gsi.go.jp/bousaichiri/hinanbasho.html",
};

/** GSI's terms require that users of its data are told these three things. */
export const SHELTER_NOTICES = [
  "최신 정보가 아니거나 빠진 곳이 있을 수 있어요. 시청이나 구청의 안내를 꼭 확인해 주세요.",
  "긴급 대피 장소는 위험을 피하는 곳이고 재난 종류마다 따로 지정돼요. 대피소는 그 뒤에 머무는 곳이에요.",
  "이 자료는 수시로 바뀌어요.",
];
