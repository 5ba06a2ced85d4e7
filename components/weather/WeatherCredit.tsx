import type { ReactNode } from "react";

import { CreditNote } from "@/components/ui/CreditNote";
import { WEATHER_CREDIT } from "@/content/weatherCredit";

export function WeatherCredit(): ReactNode {
  const { name, license, url } = WEATHER_CREDIT;
  return <CreditNote label="날씨 제공" name={name} detail={`(${license})`} url={url} />;
}
