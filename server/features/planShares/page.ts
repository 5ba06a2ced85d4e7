import { formatExpenseDay, formatMoney, formatTotals } from "@/contract/costFormat";
import { buildDirectionsUrl } from "@/contract/directions";
import type { JapanDate } from "@/contract/japanTime";
import { getWaypoint, type Stop } from "@/contract/plans";
import { getCalendarUrl, type SharedCosts, shareTokenParams } from "@/contract/planShares";
import { formatDayNumber } from "@/contract/trips";
import type { Context } from "@/server/context";
import { registerSharePage } from "@/server/services/pages/sharePages";

import { loadSharedPlan } from "./sharedPlan";

const dayFormat = new Intl.DateTimeFormat("ko-KR", {
  timeZone: "UTC",
  month: "long",
  day: "numeric",
  weekday: "short",
});

function formatDay(date: JapanDate): string {
  return dayFormat.format(Date.parse(date));
}

function buildStopValues(stops: Stop[]): object[] {
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    return {
      ...stop,
      directionsUrl: buildDirectionsUrl(getWaypoint(stop)),
      transitUrl: previous ? buildDirectionsUrl(getWaypoint(stop), getWaypoint(previous)) : null,
    };
  });
}

function buildCostValues({ expenses, totals, transfers }: SharedCosts, isTrip: boolean): object {
  return {
    total: formatTotals(totals),
    transfers: transfers.map((transfer) => ({
      ...transfer,
      money: formatMoney(transfer.amount, transfer.currency),
    })),
    expenses: expenses.map((expense) => ({
      ...expense,
      day: isTrip && formatExpenseDay(expense.day_index),
      money: formatMoney(expense.amount, expense.currency),
    })),
  };
}

export function registerPlanSharePage(context: Context): void {
  registerSharePage(context, {
    url: "/share/plans/:token",
    params: shareTokenParams,
    templateFile: "share-plan.html",
    async loadPage({ token }, clientIp) {
      const plan = await loadSharedPlan(context, token, clientIp);
      if (!plan) return undefined;
      const { title, start_date, hotel, days, costs } = plan;
      const isTrip = plan.kind === "trip";
      const dates = new Set([start_date, days.at(-1)?.date ?? start_date]);
      return {
        title,
        description: `${start_date.slice(0, 4)}년 ${[...dates].map(formatDay).join(" – ")}`,
        appPath: `share/plans/${token}`,
        values: {
          calendarUrl: getCalendarUrl(token),
          hotel: hotel && { ...hotel, directionsUrl: buildDirectionsUrl(getWaypoint(hotel)) },
          days: days.map(({ date, stops }, dayIndex) => ({
            heading: isTrip ? `${formatDayNumber(dayIndex)} · ${formatDay(date)}` : formatDay(date),
            stops: buildStopValues(stops),
          })),
          costs: costs && buildCostValues(costs, isTrip),
        },
      };
    },
  });
}
