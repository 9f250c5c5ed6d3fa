/** Converts `{ name: value }` to `{ name: { [property]: value } }`, for a style sheet. */
export function buildPropertyStyles(property, valuesByName) {
  return Object.fromEntries(
    Object.entries(valuesByName).map(([name, value]) => [name, { [property]: value }]),
  );
}

/** Returns `{ toneName: colour }` for one `part` of the tones: "text" or "tint". */
export function getToneColors(tones, part) {
  return Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, tone[part]]));
}
