/** Returns a counter of the reads of the planner store's entries, from now on. */
export function countEntryReads(usePlannerStore) {
  const counter = { readCount: 0 };
  const entries = new Proxy(usePlannerStore.getState().entries, {
    get(target, property) {
      counter.readCount += 1;
      return target[property];
    },
  });
  usePlannerStore.setState({ entries });
  return counter;
}
