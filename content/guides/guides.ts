import { CHILDREN } from "./children";
import { DAILY_LIFE } from "./dailyLife";
import { DAY_TRIPS } from "./dayTrips";
import type { Guide } from "./guide";
import { HEALTH } from "./health";
import { HOUSING } from "./housing";
import { MONEY } from "./money";
import { RESIDENCE } from "./residence";
import { TRAVEL } from "./travel";
import { TROUBLE } from "./trouble";
import { WORK } from "./work";

interface GuideTopic {
  category: "living" | "trouble" | "travel";
  title: string;
  guides: readonly Guide[];
}

export const GUIDE_TOPICS: readonly GuideTopic[] = [
  { category: "trouble", title: "곤란할 때", guides: Object.values(TROUBLE) },
  { category: "living", title: "집과 이사", guides: Object.values(HOUSING) },
  { category: "living", title: "일상생활", guides: Object.values(DAILY_LIFE) },
  { category: "living", title: "병원과 약", guides: Object.values(HEALTH) },
  { category: "living", title: "돈, 세금, 연금", guides: Object.values(MONEY) },
  { category: "living", title: "일", guides: Object.values(WORK) },
  { category: "living", title: "비자와 신분증", guides: Object.values(RESIDENCE) },
  { category: "living", title: "아이", guides: Object.values(CHILDREN) },
  { category: "travel", title: "여행의 기본", guides: Object.values(TRAVEL) },
  { category: "travel", title: "당일치기", guides: Object.values(DAY_TRIPS) },
];

export const GUIDES: readonly Guide[] = GUIDE_TOPICS.flatMap(({ guides }) => guides);
