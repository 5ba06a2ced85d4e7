import {
  formatTemperature,
  getUpcomingForecast,
  isWeatherStale,
} from "@/services/weather/forecast";

test("a temperature that rounds to zero has no minus sign", () => {
  expect(formatTemperature(-0.3)).toBe("0°");
});

test("a cached forecast starts at the current hour and date in Japan", () => {
  const hours = [{ time: "2027-01-07T14:00:00Z" }, { time: "2027-01-07T15:00:00Z" }];
  const days = [{ date: "2027-01-07" }, { date: "2027-01-08" }];
  const now = Date.parse("2027-01-08T00:30:00+09:00");
  expect(getUpcomingForecast({ hours, days }, now)).toEqual({ hours: [hours[1]], days: [days[1]] });
});

test.each([
  ["12:00", false],
  ["12:01", true],
])("at %s, isWeatherStale is %s for weather fetched at 09:00", (time, expected) => {
  const now = Date.parse(`2027-01-09T${time}:00+09:00`);
  expect(isWeatherStale({ fetched_at: "2027-01-09T09:00:00+09:00" }, now)).toBe(expected);
});
