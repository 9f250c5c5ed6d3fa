import { extractLinks } from '../extractLinks';

test.each([
  ['Read https://example.org/a.', ['https://example.org/a']],
  ['(see https://example.org/a)', ['https://example.org/a']],
  ['https://example.org/S0140-6736(20)30183-5', ['https://example.org/S0140-6736(20)30183-5']],
  ['https://example.org and https://example.org', ['https://example.org']],
  ['Call tel:5550100 or type https://.', []],
])('finds the web addresses in "%s"', (text, expectedUrls) => {
  expect(extractLinks(text).map((link) => link.url)).toEqual(expectedUrls);
});
