import { DAY_MS } from "@/contract/japanTime";
import { createMovableClock, type MovableClock } from "@/dev/server/clock";
import { buildDevServer, type DevServer, type DevServerOptions } from "@/dev/server/devServer";
import { users } from "@/server/infrastructure/identity/tables";

import { loadSampleAddresses } from "./addresses";
import { loadSampleChats } from "./chats";
import { loadSampleChecklist } from "./checklists";
import { loadSampleKeywords } from "./keywords";
import { type SampleMembers, signInSampleMembers } from "./members";
import { loadSampleReports } from "./moderation/reports";
import { loadSampleSuspension } from "./moderation/suspension";
import { loadSamplePlaceQueue, loadSampleSavedPlaces } from "./places/activity";
import { loadSamplePlaces, loadSamplePopularTerms } from "./places/load";
import { loadSamplePostHistory } from "./posts/history";
import { loadSamplePosts } from "./posts/load";
import { loadSampleShelters } from "./shelters";
import { loadSampleStudy } from "./study";
import { loadSampleTrip } from "./trips";

/** Exceeds the age of every sample post and place. */
const ACCOUNT_AGE_MS = 45 * DAY_MS;

/** Passed to each loader. Setting `clock` backdates the rows that the loader creates. */
export interface SampleContext {
  server: DevServer;
  clock: MovableClock;
  members: SampleMembers;
}

/** Boards list posts in insertion order, so the loaders of older posts come first. */
const LOADERS: ((context: SampleContext) => Promise<void>)[] = [
  loadSampleAddresses,
  loadSampleShelters,
  loadSamplePlaces,
  loadSamplePlaceQueue,
  loadSampleSavedPlaces,
  loadSamplePopularTerms,
  loadSampleKeywords,
  loadSamplePostHistory,
  loadSampleReports,
  loadSamplePosts,
  loadSampleChats,
  loadSampleSuspension,
  loadSampleStudy,
  loadSampleTrip,
  loadSampleChecklist,
];

/** Fills a database that has no members yet, through the server's own routes. */
export async function loadSampleData(
  databaseUrl: string,
  parts: DevServerOptions = {},
): Promise<void> {
  const clock = createMovableClock();
  const server = await buildDevServer(databaseUrl, { ...parts, clock });
  try {
    if ((await server.db.$count(users)) > 0) return;
    clock.set(Date.now() - ACCOUNT_AGE_MS);
    const members = await signInSampleMembers(server);
    for (const load of LOADERS) {
      clock.set(Date.now());
      await load({ server, clock, members });
    }
  } finally {
    await server.close();
  }
}
