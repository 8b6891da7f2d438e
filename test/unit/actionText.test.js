import { describeActionBriefly } from '../../src/models/live/actionText';
import { keyById } from '../../src/utils/collections';

const PLAYERS_BY_ID = keyById([
  { id: 'numbered', firstName: 'Leo', lastName: 'Park', jerseyText: '4' },
  { id: 'sibling', firstName: 'Nathan', lastName: 'Park', jerseyText: '' },
  { id: 'unique', firstName: 'Ty', lastName: 'Ng', jerseyText: '' },
  { id: 'long', firstName: 'Max', lastName: 'Featherstonehaugh', jerseyText: '' },
]);

test.each([
  ['numbered', '#4 goal'],
  ['sibling', 'Nathan goal'],
  ['unique', 'Ng goal'],
  ['long', 'Featherst… goal'],
])('a goal by the %s player is described as "%s"', (playerId, expectedText) => {
  expect(describeActionBriefly({ action: 'goal', playerId }, PLAYERS_BY_ID)).toBe(expectedText);
});
