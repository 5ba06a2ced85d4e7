import type { Sky } from "@/contract/weather";

const SKIES: (Sky & { codes: number[]; nightIcon?: Sky["icon"] })[] = [
  { codes: [0], condition: "맑음", icon: "clear_day", nightIcon: "clear_night" },
  { codes: [1], condition: "대체로 맑음", icon: "clear_day", nightIcon: "clear_night" },
  {
    codes: [2],
    condition: "구름 조금",
    icon: "partly_cloudy_day",
    nightIcon: "partly_cloudy_night",
  },
  { codes: [3], condition: "흐림", icon: "cloudy" },
  { codes: [45, 48], condition: "안개", icon: "fog" },
  { codes: [51, 53, 55], condition: "이슬비", icon: "rain" },
  { codes: [56, 57, 66, 67], condition: "어는 비", icon: "rain" },
  { codes: [61], condition: "약한 비", icon: "rain" },
  { codes: [63], condition: "비", icon: "rain" },
  { codes: [65], condition: "강한 비", icon: "rain" },
  { codes: [71, 77], condition: "약한 눈", icon: "snow" },
  { codes: [73], condition: "눈", icon: "snow" },
  { codes: [75], condition: "강한 눈", icon: "snow" },
  { codes: [80, 81], condition: "소나기", icon: "rain" },
  { codes: [82], condition: "강한 소나기", icon: "rain" },
  { codes: [85, 86], condition: "소낙눈", icon: "snow" },
  { codes: [95, 96, 99], condition: "천둥 번개", icon: "thunderstorm" },
];

/** Maps a WMO weather `code` to a condition and icon. A null or unlisted code gives "unknown". */
export function describeSky(code: number | null = null, isNight = false): Sky {
  const sky = SKIES.find(({ codes }) => code !== null && codes.includes(code));
  if (!sky) return { condition: "정보 없음", icon: "unknown" };
  const { condition, icon, nightIcon = icon } = sky;
  return { condition, icon: isNight ? nightIcon : icon };
}
