import type { Source } from "@/content/source";

export const HOSPITAL_SOURCE: Source = {
  name: "후생노동성·관광청 외국인 환자 수용 의료기관 목록(마이도가 편집)",
  url: "https://www.mhlw.go.jp/stf/newpage_05774.html",
  asOf: "2026-09-30",
};

export const AFTER_HOURS_CLINIC_SOURCE: Source = {
  name: "후생노동성 의료정보넷(마이도가 편집), 전화번호는 2015년 오사카시 자료",
  url: "https://www.mhlw.go.jp/stf/seisakunitsuite/bunya/kenkou_iryou/iryou/newpage_43373.html",
  asOf: "2026-06-01",
};

export const POLICE_SOURCE: Source = {
  name: "오사카부 경찰, 위치는 2015년 오사카시 자료",
  url: "https://www.police.pref.osaka.lg.jp/sogo/keisatsusho/index.html",
  asOf: "2026-09-24",
};

export const IMMIGRATION_SOURCE: Source = {
  name: "오사카시 재류 수속 안내, 위치는 위키데이터",
  url: "https://www.city.osaka.lg.jp/seisakukikakushitsu/page/0000298765.html",
  asOf: "2017-04-13",
};
