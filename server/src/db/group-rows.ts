/** Groups the rows of a child table by their parent's id, and keeps their order. */
export function groupByParentId<Value>(
  rows: { parentId: string; value: Value }[],
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const { parentId, value } of rows) {
    const group = groups.get(parentId);
    if (group) group.push(value);
    else groups.set(parentId, [value]);
  }
  return groups;
}
