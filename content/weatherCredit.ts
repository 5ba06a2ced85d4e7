/** The license requires a link to `url` on every screen that shows the weather. */
export const WEATHER_CREDIT = {
  topic: "날씨",
  name: "Open-Meteo.com",
  license: "CC BY 4.0",
  url: "https://open-meteo.com/",
};
