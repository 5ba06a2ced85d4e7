import type { IconName } from "@/constants/icons";
import type { Hue } from "@/constants/palette";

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
  icon: IconName;
  hue: Hue;
  guides: readonly Guide[];
}

// prettier-ignore
export const GUIDE_TOPICS: readonly GuideTopic[] = [
  { category: "trouble", title: "곤란할 때", icon: "alert", hue: "red", guides: Object.values(TROUBLE) },
  { category: "living", title: "집과 이사", icon: "home", hue: "orange", guides: Object.values(HOUSING) },
  { category: "living", title: "일상생활", icon: "sun", hue: "teal", guides: Object.values(DAILY_LIFE) },
  { category: "living", title: "병원과 약", icon: "hospital", hue: "green", guides: Object.values(HEALTH) },
  { category: "living", title: "돈, 세금, 연금", icon: "yen", hue: "blue", guides: Object.values(MONEY) },
  { category: "living", title: "일", icon: "work", hue: "brown", guides: Object.values(WORK) },
  { category: "living", title: "비자와 신분증", icon: "document", hue: "indigo", guides: Object.values(RESIDENCE) },
  { category: "living", title: "아이", icon: "people", hue: "pink", guides: Object.values(CHILDREN) },
  { category: "travel", title: "여행의 기본", icon: "train", hue: "blue", guides: Object.values(TRAVEL) },
  { category: "travel", title: "당일치기", icon: "map", hue: "orange", guides: Object.values(DAY_TRIPS) },
];

export const GUIDES: readonly Guide[] = GUIDE_TOPICS.flatMap(({ guides }) => guides);
