import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { CreditNote } from "@/components/ui/CreditNote";
import { Footnote } from "@/components/ui/Footnote";
import { CITY_MAP_URL, SHELTER_CREDIT, SHELTER_NOTICES } from "@/content/disaster/sources";
import { openLink } from "@/hooks/navigation/openLink";

export function CityMapButton(): ReactNode {
  return (
    <Button
      kind="soft"
      icon="external"
      label="오사카시 방재 지도 열기"
      onPress={() => openLink(CITY_MAP_URL)}
    />
  );
}

export function ShelterNotices(): ReactNode {
  return (
    <>
      {SHELTER_NOTICES.map((notice) => (
        <Footnote key={notice}>{notice}</Footnote>
      ))}
      <CityMapButton />
      <CreditNote label="출처" {...SHELTER_CREDIT} />
    </>
  );
}
