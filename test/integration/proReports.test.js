import { saveContact } from '../../src/services/contactService';
import { saveGame } from '../../src/services/gameService';
import { getImagePath } from '../../src/services/imageFiles';
import { savePlayer } from '../../src/services/playerService';
import { shareRecruitingSheet } from '../../src/services/reports/recruitingSheet/recruitingSheet';
import { listSeasonBooks, shareSeasonBook } from '../../src/services/reports/seasonBook/seasonBook';
import { saveDuplicateChoice } from '../../src/services/statsService';
import { LONG_CAREER_AWARD_COUNT, seedAward, seedLongCareer, seedShortCareer } from '../support/careerFixtures';
import { createPrintingContext, getLastPdfText, getLastSharedFile } from '../support/printingContext';
import { seedReportedGame } from '../support/reportFixtures';

const SEASON_FILTER = { season: 'Spring 2027', teamId: 'hawks', playerId: null };
const NEW_GAME = { mode: 'coach', teamId: 'hawks', date: '2027-04-24', opponent: 'Bayport' };

async function createContext(seedRecords = seedShortCareer) {
  const context = createPrintingContext();
  await seedRecords(context);
  return context;
}

async function readSheet(context, playerId = 'grant') {
  await shareRecruitingSheet(context, playerId);
  return getLastPdfText(context);
}

async function readBook(context, filter = SEASON_FILTER) {
  await shareSeasonBook(context, filter);
  return getLastPdfText(context);
}

describe('the recruiting sheet', () => {
  test.each([
    ['the profile', 'Riverside Hawks Miles Grant Position Attack Hand Left Jersey #22'],
    ['each season', 'Spring 2026 · Hawks 1 1 0 1 9 11% 2 0 0 Spring 2027 · Hawks 2 6 3 9 11 55% 4 0 0'],
    ['the career as a ratio of sums', 'Career 3 7 3 10 20 35% 6 0 0'],
    ['the trend', 'Recent games 3.3 points per game · 3 games'],
    ['the best game first', 'Best games vs Northgate Apr 10, 2027 · W 10–5 4 G, 2 A'],
    ['the awards', 'Awards All-League First Team 2027'],
  ])('holds %s', async (_name, expectedText) => {
    expect(await readSheet(await createContext())).toContain(expectedText);
  });

  test('embeds the photo', async () => {
    const context = await createContext();
    await context.device.files.writeBase64(getImagePath('grant.jpg'), 'cGhvdG8=');
    await savePlayer(context, { id: 'grant', photoUri: 'grant.jpg' });
    await readSheet(context);
    expect(getLastSharedFile(context).text).toContain('src="data:image/jpeg;base64,cGhvdG8="');
  });

  test('leads with goalkeeping for a goalkeeper', async () => {
    expect(await readSheet(await createContext(), 'reyes')).toContain('Career Games 3 Saves 27 Goals allowed 15');
  });

  test('leads with ground balls for a defender', async () => {
    const context = await createContext();
    await savePlayer(context, { id: 'grant', position: 'defense' });
    expect(await readSheet(context)).toContain('Career Games 3 Ground balls 6');
  });

  test('omits the sections that have no data', async () => {
    expect(await readSheet(await createContext(seedReportedGame))).not.toMatch(/Awards|Recent games|Hand/);
  });

  test('sums the earliest seasons of a long career into one row', async () => {
    expect(await readSheet(await createContext(seedLongCareer))).toContain('7 earlier seasons 14 168 154');
  });

  test('counts the awards that do not fit', async () => {
    const text = await readSheet(await createContext((context) => seedLongCareer(context, { awardTitle: 'MVP' })));
    expect(text).toContain(`And ${LONG_CAREER_AWARD_COUNT - text.match(/MVP/g).length} more awards`);
  });

  test('is refused for a player with no games', async () => {
    await expect(readSheet(await createContext(), 'shaw')).rejects.toThrow('There are no stats to share yet.');
  });
});

describe('the season book', () => {
  test.each([
    ['a cover', 'Season book Riverside Hawks Spring 2027 Record 1–1–0 Goals for 14 Goals against 10'],
    ['the results with the running record', 'Apr 10 Northgate W 10–5 1–0–0 Apr 17 Lakeview L 4–5 OT 1–1–0'],
    ['the leaders', 'Points Miles Grant 9 Dev Patel 2'],
    ['the charts', 'Scoring 7.0 for, 5.0 against per game'],
    ['the player totals', '#22 Miles Grant 2 6 3 9 11 55%'],
    ['the first box score', '#22 Miles Grant 4 2 6 5 80%'],
    ['the last box score', '#22 Miles Grant 2 1 3 6 33%'],
  ])('holds %s', async (_name, expectedText) => {
    expect(await readBook(await createContext())).toContain(expectedText);
  });

  test('omits drafts and other seasons', async () => {
    const context = await createContext();
    await saveGame(context, { ...NEW_GAME, status: 'draft', ourScore: 3 });
    expect(await readBook(context)).not.toMatch(/Bayport|Eastfield/);
  });

  test('says when a game has only a score', async () => {
    const context = await createContext();
    await saveGame(context, { ...NEW_GAME, ourScore: 3 });
    expect(await readBook(context)).toContain('W 3–0 vs Bayport Apr 24, 2027 No player stats were recorded.');
  });

  test('prints one box score for a duplicate that counts once', async () => {
    const context = await createContext();
    const lines = [{ playerId: 'grant', goals: 1, shots: 1 }];
    const game = { ...NEW_GAME, id: 'duplicate', mode: 'individual', date: '2027-04-10', opponent: 'Northgate', lines };
    await saveGame(context, game);
    await saveDuplicateChoice(context, ['duplicate'], true);
    expect((await readBook(context)).match(/vs Northgate/g)).toHaveLength(1);
  });

  test('of one player lists their games in one table, oldest first', async () => {
    const text = await readBook(await createContext(), { ...SEASON_FILTER, playerId: 'grant' });
    expect(text).toContain('Apr 10 Northgate W 10–5 4 2 6 5 80% 2 0 0 Apr 17 Lakeview L 4–5 OT 2 1 3 6 33% 2 0 0');
  });
});

describe('listSeasonBooks', () => {
  test.each([
    [{}, ['Lakeside Storm, Spring 2027', 'Riverside Hawks, Spring 2027', 'Riverside Hawks, Spring 2026']],
    [{ playerId: 'grant' }, ['Miles Grant, Spring 2027', 'Miles Grant, Spring 2026']],
    [SEASON_FILTER, ['Riverside Hawks, Spring 2027']],
  ])('lists the books within %j, latest first', async (filter, expectedLabels) => {
    const context = await createContext();
    await saveGame(context, { ...NEW_GAME, teamId: 'storm', ourScore: 3, lines: [{ playerId: 'grant' }] });
    const books = await listSeasonBooks(context, filter);
    expect(books.map(({ title, subtitle }) => `${title}, ${subtitle}`)).toEqual(expectedLabels);
  });
});

describe.each([
  ['recruiting sheet', readSheet],
  ['season book', readBook],
])('the markup of the %s', (_name, readReport) => {
  test('holds no contact and no note', async () => {
    const context = await createContext();
    const notes = 'Confidential';
    await savePlayer(context, { id: 'grant', notes });
    await saveGame(context, { id: 'game2', notes, lines: [{ playerId: 'grant', notes }] });
    await seedAward(context, { title: 'MVP', notes });
    await saveContact(context, { name: notes, phone: '555-0142', ownerRef: { ownerType: 'player', ownerId: 'grant' } });
    await readReport(context);
    expect(getLastSharedFile(context).text).not.toMatch(/Confidential|555-0142/);
  });

  test('escapes what users typed', async () => {
    const context = await createContext();
    const typedText = '</text><script>';
    await savePlayer(context, { id: 'grant', lastName: typedText });
    await saveGame(context, { id: 'game2', opponent: typedText, venue: typedText });
    await seedAward(context, { title: typedText });
    expect(await readReport(context)).toContain('&lt;/text&gt;&lt;script&gt;');
    expect(getLastSharedFile(context).text).not.toContain('<script>');
  });
});
