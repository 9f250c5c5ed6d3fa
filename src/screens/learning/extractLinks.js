// Takes parentheses only in pairs, as in a DOI, so that "(see https://…)" loses its closing one.
const LINK_PATTERN = /https?:\/\/(?:[^\s<>"()]|\([^\s<>"()]*\))+/gi;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’”\]]+$/;
const HOST_AND_PATH_PATTERN = /\/\/(?:www\.)?([^/?#]+)\/?([^?#]*)/;

/** Returns the distinct web addresses in `text` as `{ url, host, path }`. */
export function extractLinks(text) {
  const matches = text.match(LINK_PATTERN) ?? [];
  const urls = new Set(matches.map((match) => match.replace(TRAILING_PUNCTUATION_PATTERN, '')));

  return [...urls].flatMap((url) => {
    const [, host, path] = url.match(HOST_AND_PATH_PATTERN) ?? [];
    return host ? [{ url, host, path }] : [];
  });
}
