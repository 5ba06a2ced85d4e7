import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const FIXTURES_DIRECTORY = path.join(__dirname, "../../__tests__/upgrades/fixtures");

/** The server's time while a fixture is created or tested, so that none of its data has expired. */
export const FIXTURE_TIME = "2025-04-10T12:00:00+09:00";

export function getFixturePaths(version: string) {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    databaseDump: path.join(directory, "database.sql"),
    queuedJobs: path.join(directory, "queuedJobs.json"),
    photoDirectory: path.join(directory, "photos"),
    responses: path.join(directory, "responses.json"),
    phoneStorage: path.join(directory, "phoneStorage.json"),
    phoneStates: path.join(directory, "phoneStates.json"),
  };
}

export function listFixtureVersions(): string[] {
  const entries = readdirSync(FIXTURES_DIRECTORY, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
}

/** The AsyncStorage values of release `version`, by key. */
export function readPhoneStorage(version: string): Record<string, string> {
  return JSON.parse(readFileSync(getFixturePaths(version).phoneStorage, "utf8"));
}

/** The state that each store of release `version` had saved, by `storageKey`. */
export function readPhoneStates(version: string): Record<string, object> {
  return JSON.parse(readFileSync(getFixturePaths(version).phoneStates, "utf8"));
}
