/** The phone keeps this many confirmed deletions of each kind, to resend them after a restore. */
const MAX_TOMBSTONES = 100;

/** Returns `entries` without the oldest confirmed deletions beyond `MAX_TOMBSTONES`. */
export function pruneTombstones<Entry extends { revision: number }>(
  entries: Entry[],
  isConfirmedDeletion: (entry: Entry) => boolean,
): Entry[] {
  const tombstones = entries
    .filter(isConfirmedDeletion)
    .sort((first, second) => second.revision - first.revision);
  const expired = new Set(tombstones.slice(MAX_TOMBSTONES));
  return entries.filter((entry) => !expired.has(entry));
}
