import { filterBySearch } from '../../src/utils/text';

test.each([
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['strauss', 'Strauß'],
  ['Søren', 'Soren'],
])('a search for "%s" finds "%s"', (query, name) => {
  expect(filterBySearch([name, 'Grant'], query, (item) => item)).toEqual([name]);
});
