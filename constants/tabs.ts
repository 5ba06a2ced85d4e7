import type { IconName } from "./icons";

/** The bottom tabs, by their folder under app/(tabs). */
export const TABS: { folder: string; label: string; icon: IconName }[] = [
  { folder: "(home)", label: "홈", icon: "home" },
  { folder: "places", label: "장소", icon: "pin" },
  { folder: "community", label: "커뮤니티", icon: "chat" },
  { folder: "learn", label: "학습", icon: "study" },
  { folder: "my", label: "마이", icon: "person" },
];
