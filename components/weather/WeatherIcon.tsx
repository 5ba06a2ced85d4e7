import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import type { Tile } from "@/components/ui/IconTile";
import type { Sky } from "@/contract/weather";

const SYMBOLS: Record<Sky["icon"], Tile> = {
  clear_day: { icon: "sun", hue: "orange" },
  clear_night: { icon: "moon", hue: "indigo" },
  partly_cloudy_day: { icon: "cloudSun", hue: "teal" },
  partly_cloudy_night: { icon: "cloudMoon", hue: "indigo" },
  cloudy: { icon: "cloud", hue: "gray" },
  fog: { icon: "fog", hue: "gray" },
  rain: { icon: "rain", hue: "blue" },
  snow: { icon: "snow", hue: "teal" },
  thunderstorm: { icon: "thunderstorm", hue: "purple" },
  unknown: { icon: "thermometer", hue: "gray" },
};

interface WeatherIconProps {
  sky: Sky;
  size: number;
  isStale?: boolean;
}

export function WeatherIcon({ sky, size, isStale }: WeatherIconProps): ReactNode {
  const { icon, hue } = SYMBOLS[sky.icon];
  return <Icon name={icon} hue={isStale ? "gray" : hue} size={size} />;
}
