// Takes parentheses only in pairs, as in a DOI, so that "(see https://…)" loses its closing one.
const LINK_PATTERN = /https?:\/\/(?:[^\s<>"()]|\([^\s<>"()]*\))+/gi;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’”\]]+$/;

/** Returns the distinct web addresses in `text` as `{ url, host }`. */
export function extractLinks(text) {
  const matches = text.match(LINK_PATTERN) ?? [];
  const urls = new Set(matches.map((match) => match.replace(TRAILING_PUNCTUATION_PATTERN, '')));

  return [...urls]
    .map((url) => ({ url, host: url.match(/\/\/(?:www\.)?([^/?#]+)/)?.[1] }))
    .filter((link) => link.host);
}
