interface CursorStore {
  getState(): { cursor: number };
  setState(changes: { cursor: number }): void;
}

interface Page<Version> {
  items: Version[];
  next_cursor: string | null;
}

/** Stores each page of the versions above the cursor of `store`, and advances the cursor past it. */
export async function pullPages<Version extends { revision: number }>(
  store: CursorStore,
  fetchPage: (query: { cursor: string }) => Promise<Page<Version>>,
  storeVersions: (versions: Version[]) => void,
): Promise<void> {
  while (true) {
    const { items, next_cursor } = await fetchPage({ cursor: String(store.getState().cursor) });
    const lastVersion = items.at(-1);
    if (!lastVersion) return;
    storeVersions(items);
    store.setState({ cursor: lastVersion.revision });
    if (!next_cursor) return;
  }
}
