import { useConnection } from "@/providers/ConnectionProvider";

import { openLink } from "@/hooks/navigation/openLink";

const PAGES = [
  { label: "이용약관", path: "/terms" },
  { label: "개인정보 처리방침", path: "/privacy" },
];

/** The terms and the privacy notice, which our server serves. */
export function useLegalLinks(): { label: string; onPress(): void }[] {
  const { api } = useConnection();
  return PAGES.map(({ label, path }) => ({ label, onPress: () => openLink(api.locate(path).uri) }));
}
