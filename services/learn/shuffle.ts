/** Returns a number in [0, 1). */
export type Random = () => number;

/** Efraimidis-Spirakis: any prefix of the result is a weighted sample without replacement. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: Random,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() ** (1 / getWeight(item)) }))
    .sort((a, b) => b.sortKey - a.sortKey)
    .map(({ item }) => item);
}

const OPTION_COUNT = 4;

/** Shuffles `answer` with the first `candidates` that are not ambiguous with another option. */
export function pickOptions<Item>(
  answer: Item,
  candidates: readonly Item[],
  isAmbiguousPair: (first: Item, second: Item) => boolean,
  random: Random,
): Item[] {
  const options = [answer];
  for (const candidate of candidates) {
    if (options.length === OPTION_COUNT) break;
    if (!options.some((option) => isAmbiguousPair(option, candidate))) options.push(candidate);
  }
  return shuffleItems(options, random);
}
