/** Returns the highest revision of `items`, or `minRevision` if that is higher. */
export function findLatestRevision(items: { revision?: number }[], minRevision = 0): number {
  return items.reduce((latest, { revision = 0 }) => Math.max(latest, revision), minRevision);
}
