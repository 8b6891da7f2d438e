import { EMPTY_STEP } from '../../src/models/play/play';
import { deleteGame } from '../../src/services/gameService';
import {
  addPlaysToPacket,
  deletePacket,
  getPacket,
  movePlayInPacket,
  savePacket,
} from '../../src/services/packetService';
import {
  createBlankPlay,
  createPlayFromTemplate,
  deletePlay,
  duplicatePlay,
  getPlay,
  listPlays,
  renamePlay,
  updatePlaySteps,
} from '../../src/services/playService';
import { sharePacketPdf } from '../../src/services/reports/playReport';
import { seedGame, seedTeam } from '../support/factories';
import { createPrintingContext, getLastPdfText } from '../support/printingContext';
import { restartContext } from '../support/testContext';

const CONE = { id: 'cone-1', kind: 'cone', x: 0.5, y: 0.5, label: '' };

let context;

const getPlayIds = async () => (await getPacket(context, 'packet')).playIds;

beforeEach(async () => {
  context = createPrintingContext();
  await seedGame(context, await seedTeam(context), { id: 'game' });
  await createPlayFromTemplate(context, { id: 'ride', templateId: 'mens-ride' });
  await createBlankPlay(context, { id: 'blank', fieldType: 'womensHalf' });
  await savePacket(context, { id: 'packet', name: 'Plan', gameId: 'game', playIds: ['ride', 'blank'] });
});

describe('plays', () => {
  test('saved steps survive a restart', async () => {
    const steps = [{ ...EMPTY_STEP, items: [CONE] }];
    await updatePlaySteps(context, 'blank', () => steps);
    expect((await getPlay(restartContext(context), 'blank')).steps).toEqual(steps);
  });

  test('concurrent edits are both kept', async () => {
    const appendCone = (id) =>
      updatePlaySteps(context, 'blank', ([step]) => [{ ...step, items: [...step.items, { ...CONE, id }] }]);
    await Promise.all([appendCone('first'), appendCone('second')]);
    expect((await getPlay(context, 'blank')).steps[0].items).toHaveLength(2);
  });

  test.each([
    ['no steps', []],
    ['steps out of order', [{ ...EMPTY_STEP, order: 1 }]],
    ['an item off the field', [{ ...EMPTY_STEP, items: [{ ...CONE, x: 1.5 }] }]],
    ['a repeated item id', [{ ...EMPTY_STEP, items: [CONE, CONE] }]],
    ['a stroke with one point', [{ ...EMPTY_STEP, strokes: [{ id: 'run-1', kind: 'run', points: [[0, 0]] }] }]],
  ])('a save with %s is refused', async (_description, steps) => {
    await expect(updatePlaySteps(context, 'ride', () => steps)).rejects.toMatchObject({ name: 'ValidationError' });
  });

  test('a blank name is refused', async () => {
    await expect(renamePlay(context, 'ride', '  ')).rejects.toThrow('Enter a name.');
  });

  test('a second copy is numbered', async () => {
    await duplicatePlay(context, 'ride');
    expect((await duplicatePlay(context, 'ride')).name).toBe('3-3 zone ride copy 2');
  });

  test('the name of a copy is truncated between characters', async () => {
    await renamePlay(context, 'ride', '🥍'.repeat(40));
    expect((await duplicatePlay(context, 'ride')).name).toBe(`${'🥍'.repeat(37)} copy`);
  });

  test('a late edit does not restore a deleted play', async () => {
    await deletePlay(context, 'blank');
    await expect(updatePlaySteps(context, 'blank', () => [EMPTY_STEP])).rejects.toThrow('This play no longer exists.');
  });
});

describe('packets', () => {
  test('a deleted play is removed from its packets', async () => {
    await deletePlay(context, 'ride');
    expect(await getPlayIds()).toEqual(['blank']);
  });

  test('a play is added once', async () => {
    await addPlaysToPacket(context, 'packet', ['ride']);
    expect(await getPlayIds()).toEqual(['ride', 'blank']);
  });

  test('a move ignores the ids of missing plays', async () => {
    await savePacket(context, { id: 'packet', playIds: ['missing', 'ride', 'blank'] });
    await movePlayInPacket(context, 'packet', 'ride', 1);
    expect(await getPlayIds()).toEqual(['blank', 'ride']);
  });

  test('deleting a packet keeps its plays', async () => {
    await deletePacket(context, 'packet');
    expect(await listPlays(context)).toHaveLength(2);
  });

  test('the PDF has the game, the roster by jersey, then the plays in order', async () => {
    await sharePacketPdf(context, 'packet');
    expect(getLastPdfText(context)).toMatch(
      /vs Northgate.*Reyes.*Grant.*Play 1 of 2 3-3 zone ride.*Play 2 of 2 Untitled/,
    );
  });

  test('the PDF has no roster after the game is deleted', async () => {
    await deleteGame(context, 'game');
    await sharePacketPdf(context, 'packet');
    expect(getLastPdfText(context)).not.toContain('Roster');
  });
});
