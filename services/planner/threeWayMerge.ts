import { getChangedFields, hasChanges } from "@/contract/changedFields";
import { type Plan, PLAN_LIMITS, type Stop } from "@/contract/plans";

interface MergeResult<Value> {
  /** Holds the remote value of each conflicting field. */
  merged: Value;
  hasConflict: boolean;
}

/** Without a `base`, every field in which `local` and `remote` differ is a conflict. */
function mergeFields<Value extends object>(
  base: Value | undefined,
  local: Value,
  remote: Value,
): MergeResult<Value> {
  const localChanges = getChangedFields(base ?? {}, local);
  const remoteChanges = getChangedFields(base ?? {}, remote);
  const merged = { ...remote, ...localChanges, ...remoteChanges };
  return { merged, hasConflict: hasChanges(merged, localChanges) };
}

function getLocationFields({ name, lat, lng, sight_id }: Stop): Partial<Stop> {
  return { name, lat, lng, sight_id };
}

/** If the name or the pin conflicts, both come from `remote`, so that no name gets another place's pin. */
export function mergeStopFields(
  base: Stop | undefined,
  local: Stop,
  remote: Stop,
): MergeResult<Stop> {
  const { merged, hasConflict } = mergeFields(base, local, remote);
  const localChanges = getChangedFields(base ?? {}, getLocationFields(local));
  const location = hasChanges(merged, localChanges) && getLocationFields(remote);
  return { merged: { ...merged, ...location }, hasConflict };
}

/** The longest subsequence of `ids` that is in the order of `baseIds`. The other ids were moved or added. */
function findUnmovedIds(baseIds: string[], ids: string[]): string[] {
  const sequences: { lastBaseIndex: number; ids: string[] }[] = [];
  const getLongest = (candidates: typeof sequences): string[] =>
    candidates.reduce<string[]>(
      (longest, { ids }) => (ids.length > longest.length ? ids : longest),
      [],
    );
  for (const id of ids) {
    const baseIndex = baseIds.indexOf(id);
    if (baseIndex < 0) continue;
    const prefix = getLongest(sequences.filter(({ lastBaseIndex }) => lastBaseIndex < baseIndex));
    sequences.push({ lastBaseIndex: baseIndex, ids: [...prefix, id] });
  }
  return getLongest(sequences);
}

/** Orders the ids of both sides: as in `remoteIds`, with each local move or addition replayed. */
function mergeOrder(baseIds: string[], localIds: string[], remoteIds: string[]): string[] {
  const unmovedIds = findUnmovedIds(baseIds, localIds);
  const ids = remoteIds.filter((id) => unmovedIds.includes(id) || !localIds.includes(id));
  let insertionIndex = 0;
  for (const id of localIds) {
    if (!ids.includes(id)) ids.splice(insertionIndex, 0, id);
    insertionIndex = ids.indexOf(id) + 1;
  }
  return ids;
}

function mergeStop(base?: Stop, local?: Stop, remote?: Stop): MergeResult<Stop | undefined> {
  if (local && remote) {
    const moveCount = Math.max(local.move_count ?? 0, remote.move_count ?? 0);
    const counter = moveCount > 0 && { move_count: moveCount };
    return mergeStopFields(base, { ...local, ...counter }, { ...remote, ...counter });
  }
  const stop = local ?? remote;
  // An edit wins over a concurrent removal.
  const isRemoved = base && stop && !hasChanges(base, stop);
  return { merged: isRemoved ? undefined : stop, hasConflict: false };
}

function mergeStops(base: Stop[], local: Stop[], remote: Stop[]): MergeResult<Stop[]> {
  const getIds = (stops: Stop[]): string[] => stops.map(({ id }) => id);
  const results = mergeOrder(getIds(base), getIds(local), getIds(remote)).map((id) => {
    const hasId = (stop: Stop): boolean => stop.id === id;
    return mergeStop(base.find(hasId), local.find(hasId), remote.find(hasId));
  });
  return {
    merged: results.flatMap(({ merged }) => merged ?? []),
    hasConflict: results.some(({ hasConflict }) => hasConflict),
  };
}

/** Combines the changes that `local` and `remote` each made to `base`, which may be unknown. */
export function mergePlans(base: Plan | undefined, local: Plan, remote: Plan): MergeResult<Plan> {
  const omitStops = (plan: Plan): Plan => ({ ...plan, stops: [] });
  const header = mergeFields(base && omitStops(base), omitStops(local), omitStops(remote));
  const stops = mergeStops(base?.stops ?? [], local.stops, remote.stops);
  if (stops.merged.length > PLAN_LIMITS.stops) return { merged: remote, hasConflict: true };
  return {
    merged: { ...header.merged, stops: stops.merged },
    hasConflict: header.hasConflict || stops.hasConflict,
  };
}
