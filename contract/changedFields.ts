/** Returns the fields of `edit` that are defined and differ from those of `current`. */
export function getChangedFields<Edit extends object>(
  current: Partial<Record<keyof Edit, unknown>>,
  edit: Edit,
): Partial<Edit> {
  const isChanged = ([name, value]: [string, unknown]): boolean =>
    value !== undefined && JSON.stringify(value) !== JSON.stringify(current[name as keyof Edit]);
  return Object.fromEntries(Object.entries(edit).filter(isChanged)) as Partial<Edit>;
}

export function hasChanges(base: object, edited: object): boolean {
  return Object.keys(getChangedFields(base, edited)).length > 0;
}
