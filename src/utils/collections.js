/** Converts `{ value: label }` to the `options` of a choice control. */
export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Returns `items` with those that match `predicate` at the end. Both parts keep their order. */
export function moveMatchesLast(items, predicate) {
  return [...items.filter((item) => !predicate(item)), ...items.filter(predicate)];
}
