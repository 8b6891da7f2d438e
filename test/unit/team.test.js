import { getNextSeason } from '../../src/models/team';

test.each([
  ['2027', '2028'],
  ['Spring 2027', 'Spring 2028'],
  ['2026–27', '2027–28'],
  ['2026/2027 indoor', '2027/2028 indoor'],
  ['Fall ball', ''],
])('the season after "%s" is "%s"', (season, expected) => {
  expect(getNextSeason(season)).toBe(expected);
});
