/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps "Dr. Chen", "Dec 31" and "Room 410" from breaking across lines. */
export function insertNoBreakSpaces(text) {
  return text.replace(/ (\d)/g, '\u00a0$1').replace(/\bDr\. /g, 'Dr.\u00a0');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatPercentage(value, max = 100) {
  return `${Math.round((value * 100) / max)}%`;
}

function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose text holds every word of `searchText`, ignoring case and accents. */
export function filterBySearch(items, searchText, getText) {
  const words = normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;

  return items.filter((item) => {
    const text = normalizeForSearch(getText(item));
    return words.every((word) => text.includes(word));
  });
}
