export const SIGHT_AREAS = [
  { id: "minami", name: "난바·신사이바시", region: "osaka" },
  { id: "umeda", name: "우메다·덴마", region: "osaka" },
  { id: "nakanoshima", name: "나카노시마", region: "osaka" },
  { id: "osaka-castle", name: "오사카성", region: "osaka" },
  { id: "tennoji", name: "덴노지·신세카이", region: "osaka" },
  { id: "bay", name: "USJ·항만", region: "osaka" },
  { id: "ikuno", name: "쓰루하시·이쿠노", region: "osaka" },
  { id: "sumiyoshi", name: "스미요시·나가이", region: "osaka" },
  { id: "north-osaka", name: "오사카 북부", region: "osaka" },
  { id: "south-osaka", name: "간사이공항·오사카 남부", region: "osaka" },
  { id: "kyoto-east", name: "기온·교토 동부", region: "kyoto" },
  { id: "kyoto-central", name: "교토 중부·북부", region: "kyoto" },
  { id: "arashiyama", name: "아라시야마", region: "kyoto" },
  { id: "kyoto-south", name: "후시미·우지", region: "kyoto" },
  { id: "nara", name: "나라", region: "nara" },
  { id: "kobe", name: "고베와 근교", region: "kobe" },
] as const;

export type SightAreaId = (typeof SIGHT_AREAS)[number]["id"];
