import fc from 'fast-check';
import { LIVE_ACTIONS } from '../../src/models/live/liveActionTypes';
import { getDefaultRole } from '../../src/models/player';
import { DISCIPLINE_LABELS } from '../../src/models/team';
import { ACTION_SLOTS, assignPlayerSlots, listDialActions, SHORT_ACTION_LABELS } from '../../watch/models/dialActions';
import { POSITION_OPTIONS, stepJerseyDigit } from '../../watch/models/playerInput';

describe('stepJerseyDigit', () => {
  test.each([
    ['2', 0, 1, '12'],
    ['2', 0, -1, '02'],
    ['0', 0, -1, '00'],
    ['02', 0, 1, '2'],
    ['29', 1, 1, '20'],
    ['0', 1, -1, '9'],
  ])('turns %s, digit %i, by %i into %s', (jerseyText, digitIndex, step, expected) => {
    expect(stepJerseyDigit(jerseyText, digitIndex, step)).toBe(expected);
  });
});

describe.each(Object.keys(DISCIPLINE_LABELS))('listDialActions for %s', (discipline) => {
  test.each(POSITION_OPTIONS)('fills the dial of $label with distinct, labelled actions', ({ value: position }) => {
    const keys = listDialActions({ role: getDefaultRole({ position }), position, discipline });
    const labelledKeys = keys.filter((key) => key in LIVE_ACTIONS && key in SHORT_ACTION_LABELS);
    expect(new Set(labelledKeys).size).toBe(ACTION_SLOTS.length);
  });
});

describe('assignPlayerSlots', () => {
  const rolesArbitrary = fc.array(fc.constantFrom('field', 'goalkeeper'), { minLength: 2, maxLength: 12 });
  const createPlayers = (roles) => roles.map((_, index) => ({ id: index }));

  test('shows every player exactly once', () => {
    fc.assert(
      fc.property(rolesArbitrary, (roles) => {
        const players = createPlayers(roles);
        const { playerSlots, overflowPlayers } = assignPlayerSlots(players, roles, null);
        const shownPlayers = [...playerSlots.map(({ player }) => player), ...overflowPlayers];
        expect(shownPlayers.sort((left, right) => left.id - right.id)).toEqual(players);
      }),
    );
  });

  test('gives no slot to two buttons', () => {
    fc.assert(
      fc.property(rolesArbitrary, (roles) => {
        const { saveSlot, playerSlots, overflowSlot } = assignPlayerSlots(createPlayers(roles), roles, null);
        const slots = [saveSlot, overflowSlot, ...playerSlots.map(({ slot }) => slot)].filter(Boolean);
        expect(new Set(slots).size).toBe(slots.length);
      }),
    );
  });
});
