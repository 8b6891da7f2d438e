import { saveGame } from '../../src/services/gameService';
import { savePlayer } from '../../src/services/playerService';
import { sharePlayerSummary } from '../../src/services/reports/playerSummary';
import { shareLinesCsv, shareTotalsCsv } from '../../src/services/reports/statsCsv';
import { shareStatSheet } from '../../src/services/reports/statSheet';
import { createPrintingContext, getLastPdfText, getLastSharedFile } from '../support/printingContext';
import { parseCsv, REPORTED_GAME_ID, seedReportedGame } from '../support/reportFixtures';

let context;

beforeEach(async () => {
  context = createPrintingContext();
  await seedReportedGame(context);
});

/** Saves a 2–5 loss in which Grant scores once from nine shots. */
function saveSecondGame(gameFields) {
  const lines = [{ playerId: 'grant', goals: 1, shots: 9 }];
  const game = { mode: 'coach', teamId: 'hawks', opponent: 'Lakeview', date: '2027-04-17', ourScore: 2, theirScore: 5 };
  return saveGame(context, { ...game, lines, ...gameFields });
}

const saveDuplicateGame = (gameFields) =>
  saveSecondGame({ mode: 'individual', opponent: 'Northgate', date: '2027-04-10', ...gameFields });

async function exportCsv(shareCsv, filter = {}) {
  await shareCsv(context, filter);
  return parseCsv(getLastSharedFile(context).text);
}

async function exportSheet(filter) {
  await shareStatSheet(context, filter);
  return getLastPdfText(context);
}

async function exportSummary(playerId) {
  await sharePlayerSummary(context, { playerId });
  return context.device.sharing.sharedTexts.at(-1);
}

describe('the CSV of lines', () => {
  test('starts with a UTF-8 byte-order mark', async () => {
    await exportCsv(shareLinesCsv);
    expect([...context.device.sharing.sharedFiles[0].bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('lists those who played in jersey order, then the Team line', async () => {
    const rows = await exportCsv(shareLinesCsv);
    expect(rows.map((row) => row.Player)).toEqual(['José Reyes', 'Dev Patel', 'Nico Silva', 'Miles Grant', 'Team']);
  });

  test('has the two scores in separate columns', async () => {
    const [row] = await exportCsv(shareLinesCsv);
    expect(row).toMatchObject({ Result: 'Win', 'Our score': '4', 'Their score': '1' });
  });

  test('guards the opponent =1+1 but not a margin of -3', async () => {
    await saveSecondGame({ opponent: '=1+1' });
    expect((await exportCsv(shareLinesCsv)).at(-1)).toMatchObject({ Opponent: "'=1+1", Margin: '-3' });
  });

  test('has no score or margin for a game with no score yet', async () => {
    await saveSecondGame({ ourScore: 0, theirScore: 0 });
    expect((await exportCsv(shareLinesCsv)).at(-1)).toMatchObject({
      Result: 'No score yet',
      'Our score': '',
      Margin: '',
    });
  });

  test('has a row for a game with a score and no lines', async () => {
    await saveSecondGame({ lines: [] });
    expect((await exportCsv(shareLinesCsv)).at(-1)).toMatchObject({ Opponent: 'Lakeview', 'Penalty seconds': '' });
  });

  test('leaves a counter empty in a game that did not keep it', async () => {
    await saveGame(context, { id: REPORTED_GAME_ID, lines: [{ playerId: 'patel', shotsSaved: 1 }] });
    await saveSecondGame();
    expect(await exportCsv(shareLinesCsv, { playerId: 'grant' })).toMatchObject([
      { 'Shots saved by their keeper': '0', 'Shots on goal': '3' },
      { 'Shots saved by their keeper': '', 'Shots on goal': '' },
    ]);
  });

  test('follows the season filter', async () => {
    await saveSecondGame({ season: 'Summer 2027' });
    expect(await exportCsv(shareLinesCsv, { season: 'Summer 2027' })).toMatchObject([{ Opponent: 'Lakeview' }]);
  });

  test('omits drafts', async () => {
    await saveSecondGame({ status: 'draft' });
    expect(await exportCsv(shareLinesCsv, { playerId: 'grant' })).toMatchObject([{ Opponent: 'Northgate' }]);
  });

  test('has one line for a match that is counted once', async () => {
    await saveDuplicateGame({ excludedFromStats: true });
    expect(await exportCsv(shareLinesCsv, { playerId: 'grant' })).toMatchObject([{ Mode: 'Coach', Goals: '3' }]);
  });
});

test.each([shareLinesCsv, shareTotalsCsv])('%p keeps the jerseys 0, 00, 02 and none distinct', async (shareCsv) => {
  const jerseysById = { grant: '0', patel: '00', silva: '02', reyes: '' };
  for (const [id, jerseyText] of Object.entries(jerseysById)) await savePlayer(context, { id, jerseyText });
  expect((await exportCsv(shareCsv)).slice(0, 4).map((row) => row.Jersey)).toEqual(['#00', '#0', '#02', '']);
});

describe('the CSV of totals', () => {
  test('gives a rate as a ratio of sums', async () => {
    await saveSecondGame();
    expect(await exportCsv(shareTotalsCsv, { playerId: 'grant' })).toMatchObject([
      { 'Games played': '2', Goals: '4', Shots: '15', 'Shooting %': '27%' },
    ]);
  });

  test('leaves a rate with no attempts empty', async () => {
    expect(await exportCsv(shareTotalsCsv, { playerId: 'reyes' })).toMatchObject([
      { 'Shooting %': '', 'Save %': '88%' },
    ]);
  });

  test('ends with a total that includes the Team line', async () => {
    expect((await exportCsv(shareTotalsCsv)).at(-1)).toMatchObject({ Player: 'Total', Goals: '4', Turnovers: '2' });
  });
});

describe('the stat sheet', () => {
  test.each([
    ['what it covers', 'Spring 2027 Riverside Hawks 2 games through Apr 17, 2027'],
    ['the record', 'Record 1–1–0 Goals for 6 Goals against 6'],
    ['a field player', '#22 Miles Grant 2 4 1 5 15 27% 2'],
    ['a goalkeeper', '#1 José Reyes 1 48:00 7 1 88% 1.25'],
    ['the leaders', 'Points Miles Grant 5 Dev Patel 3'],
    ['each game', 'Apr 17 Lakeview L 2–5 1 0 1 9 11%'],
  ])('of a team shows %s', async (_subject, expected) => {
    await saveSecondGame();
    expect(await exportSheet({ teamId: 'hawks', season: 'Spring 2027' })).toContain(expected);
  });

  test('of a player sums the seasons into a career', async () => {
    await saveSecondGame({ season: 'Summer 2027' });
    expect(await exportSheet({ playerId: 'grant' })).toContain('Career 2 4 1 5 15 27%');
  });

  test('of a player names no teammate', async () => {
    expect(await exportSheet({ playerId: 'grant' })).not.toMatch(/Patel|Silva|Reyes/);
  });

  test('turns to landscape when every stat is kept', async () => {
    const counters = { shots: 2, shotsSaved: 1, freePositionShots: 1, drawsLost: 1, clearsFailed: 1 };
    await saveSecondGame({ lines: [{ playerId: 'grant', ...counters }] });
    await exportSheet({});
    expect(getLastSharedFile(context).text).toContain('size: 792pt 612pt');
  });

  test('warns of a match that may count twice', async () => {
    await saveDuplicateGame();
    expect(await exportSheet({})).toContain('1 game was logged in both Game and Coach and may be counted twice.');
  });
});

describe('the player summary', () => {
  test('describes the season', async () => {
    expect((await exportSummary('grant')).split('\n')).toEqual([
      '#22 Miles Grant · Attack',
      '',
      'Spring 2027 · 1 game',
      '3 goals, 1 assist, 4 points',
      '6 shots, 50% shooting',
      '2 ground balls',
    ]);
  });

  test('follows the latest season with the career', async () => {
    await saveSecondGame({ season: 'Summer 2027' });
    expect(await exportSummary('grant')).toMatch(/Summer 2027 · 1 game\n1 goal.*Career · 2 games\n4 goals/s);
  });

  test('warns of a match that may count twice', async () => {
    await saveDuplicateGame();
    expect(await exportSummary('grant')).toContain('may be counted twice');
  });

  test('is refused for a player with no games', async () => {
    await expect(exportSummary('shaw')).rejects.toThrow('There are no stats to share yet.');
  });
});
