import { deleteGame, saveGame } from '../../src/services/gameService';
import { getImagePath } from '../../src/services/imageFiles';
import { deletePlayer, savePlayer } from '../../src/services/playerService';
import { findReportNotes, shareGameReport } from '../../src/services/reports/gameReport';
import { shareGameSummary } from '../../src/services/reports/gameSummary';
import { shareMaxPrepsFile } from '../../src/services/reports/maxPreps';
import { saveTeam } from '../../src/services/teamService';
import { createPrintingContext, getLastPdfText, getLastSharedFile } from '../support/printingContext';
import { REPORTED_GAME_ID, seedReportedGame } from '../support/reportFixtures';

let context;

beforeEach(async () => {
  context = createPrintingContext();
  await seedReportedGame(context);
});

const updateGame = (changes) => saveGame(context, { id: REPORTED_GAME_ID, ...changes });

const saveUpcomingGame = () =>
  saveGame(context, {
    mode: 'coach',
    teamId: 'hawks',
    opponent: 'Lakeview',
    date: '2027-05-01',
    lines: [{ playerId: 'grant' }],
  });

async function exportReport(noteChoices) {
  await shareGameReport(context, REPORTED_GAME_ID, noteChoices);
  return getLastPdfText(context);
}

async function exportSummary(gameId = REPORTED_GAME_ID) {
  await shareGameSummary(context, gameId);
  return context.device.sharing.sharedTexts.at(-1).split('\n');
}

async function exportMaxPrepsRows(confirmOmission) {
  await shareMaxPrepsFile(context, REPORTED_GAME_ID, confirmOmission);
  return getLastSharedFile(context).text.trimEnd().split('\n');
}

async function saveLogo() {
  await context.device.files.writeBase64(getImagePath('logo.png'), 'bG9nbw==');
  await saveTeam(context, { id: 'hawks', logoUri: 'logo.png' });
}

describe.each([shareGameReport, shareGameSummary, shareMaxPrepsFile])('%p', (shareGame) => {
  test('refuses a draft', async () => {
    await updateGame({ status: 'draft' });
    await expect(shareGame(context, REPORTED_GAME_ID)).rejects.toThrow('This game is still a draft.');
  });

  test('refuses a deleted game', async () => {
    await deleteGame(context, REPORTED_GAME_ID);
    await expect(shareGame(context, REPORTED_GAME_ID)).rejects.toThrow('This game no longer exists.');
  });
});

describe('the game report', () => {
  test('explains a shutout in relief', async () => {
    expect(await exportReport()).not.toContain('not the full game');
    await updateGame({ lines: [{ playerId: 'shaw', didNotPlay: false, saves: 2, shotsFaced: 2, minutes: 12 }] });
    expect(await exportReport()).toContain('not the full game');
  });

  test('is named after the date and the teams', async () => {
    await exportReport();
    expect(getLastSharedFile(context).name).toBe('2027-04-10-Riverside-Hawks-vs-Northgate.pdf');
  });

  test.each([
    ['the result', '4–1 Win'],
    ['the score by period', 'Q1 Q2 Q3 Q4 Final Hawks 1 1 0 2 4 Northgate 1 0 0 0 1'],
    ['a field player', '#22 Miles Grant 3 1 4 6 50% 2'],
    ['a goalkeeper', '#1 José Reyes 48:00 7 1 88% 1.25 8 0'],
    ['an absent player', 'Did not play: #30 Owen Shaw'],
    ['a goal with the running score', 'Q2 11:30 Hawks 2–1 #3 Dev Patel #22 Miles Grant'],
    ['an infraction', 'Q3 10:30 Hawks #18 Nico Silva 1:00 Slashing'],
  ])('shows %s', async (_subject, expected) => {
    expect(await exportReport()).toContain(expected);
  });

  test('shows no partial scores when the goal events do not add up to the final score', async () => {
    await updateGame({ theirScore: 3 });
    expect(await exportReport()).not.toMatch(/Score by period|2–1/);
  });

  test('embeds the team logo', async () => {
    await saveLogo();
    await exportReport();
    expect(getLastSharedFile(context).text).toContain('<img src="data:image/png;base64,bG9nbw=="');
  });

  test('is still made when the logo file is missing', async () => {
    await saveLogo();
    await context.device.files.deleteFile(getImagePath('logo.png'));
    await exportReport();
    expect(getLastSharedFile(context).text).not.toContain('<img');
  });

  test.each([
    [undefined, null],
    [{ includeGameNotes: true }, ['Ride harder']],
    [{ includeLineNotes: true }, ['Dodge left']],
  ])('with the note choices %j includes %j', async (noteChoices, expected) => {
    await updateGame({ notes: 'Ride harder', lines: [{ playerId: 'grant', notes: 'Dodge left' }] });
    expect((await exportReport(noteChoices)).match(/Ride harder|Dodge left/g)).toEqual(expected);
  });

  test('offers no blank notes', async () => {
    await updateGame({ notes: ' \n' });
    expect(await findReportNotes(context, REPORTED_GAME_ID)).toEqual({ hasGameNotes: false, hasLineNotes: false });
  });
});

describe('the game summary', () => {
  test('of a coach game gives the score, the contributors and the totals', async () => {
    expect(await exportSummary()).toEqual([
      'Riverside Hawks 4, Northgate 1',
      'Win · Apr 10, 2027 · Hawk Field',
      'Q1 1–1, Q2 1–0, Q3 0–0, Q4 2–0',
      '',
      'Goals: #22 Grant (3), #3 Patel (1)',
      'Assists: #3 Patel (2), #22 Grant (1)',
      'Saves: #1 Reyes (7)',
      '',
      'Shooting 44% (4 of 9)',
      'Faceoffs 63% (5 of 8)',
      'Saves 88% (7 of 8)',
      'Ground balls 6',
    ]);
  });

  test('of an individual game describes the player', async () => {
    const lines = [{ playerId: 'reyes', saves: 10, shotsFaced: 12, goalsAllowed: 2, minutes: 60 }];
    const game = await saveGame(context, { date: '2027-05-01', ourScore: 1, theirScore: 2, overtime: true, lines });
    expect(await exportSummary(game.id)).toEqual([
      'Us 1, Opponent 2',
      'Loss · Overtime · May 1, 2027',
      '',
      '#1 José Reyes',
      '10 saves, 2 goals allowed, 83% saved, 2.00 GAA per 60 minutes',
    ]);
  });

  test('of a game with no score reports no tie', async () => {
    const game = await saveUpcomingGame();
    expect(await exportSummary(game.id)).toEqual(['Riverside Hawks vs Lakeview', 'No score yet · May 1, 2027']);
  });
});

describe('the MaxPreps file', () => {
  test('is a .txt file', async () => {
    await exportMaxPrepsRows();
    expect(getLastSharedFile(context).name).toBe('MaxPreps-2027-04-10-Riverside-Hawks-vs-Northgate.txt');
  });

  test('is the header followed by one row per player who played', async () => {
    await updateGame({ lines: [{ playerId: 'grant', shotsSaved: 2 }] });
    expect(await exportMaxPrepsRows()).toEqual([
      'Jersey|Goals|Assists|ShotsOnGoal|GroundBalls|FaceoffWon|FaceoffAttempts|Saves|GoalsAgainst|Penalties',
      '1|0|0|0|0|0|0|7|1|0',
      '3|1|2|1|0|0|0|0|0|0',
      '18|0|0|0|4|5|8|0|0|1',
      '22|3|1|5|2|0|0|0|0|0',
    ]);
  });

  test('omits ShotsOnGoal where it was not kept', async () => {
    const rows = await exportMaxPrepsRows();
    expect(rows[0]).toBe('Jersey|Goals|Assists|GroundBalls|FaceoffWon|FaceoffAttempts|Saves|GoalsAgainst|Penalties');
    expect(rows.at(-1)).toBe('22|3|1|2|0|0|0|0|0');
  });

  test('keeps jerseys as typed', async () => {
    const jerseysById = { grant: '0', patel: '00', silva: '02', reyes: '2' };
    for (const [id, jerseyText] of Object.entries(jerseysById)) await savePlayer(context, { id, jerseyText });
    expect((await exportMaxPrepsRows()).map((row) => row.split('|')[0])).toEqual(['Jersey', '00', '0', '02', '2']);
  });

  test.each([
    ['blank', '', 'No number: Dev Patel'],
    ['shared', '22', '#22 is shared: Miles Grant, Dev Patel'],
  ])('is not written when a jersey is %s', async (_problem, jerseyText, expectedMessage) => {
    await savePlayer(context, { id: 'patel', jerseyText });
    await expect(exportMaxPrepsRows()).rejects.toThrow(expectedMessage);
    expect(context.device.cacheFiles.contents.size).toBe(0);
  });

  describe.each(['', '22'])('with a deleted player whose jersey is "%s"', (jerseyText) => {
    beforeEach(async () => {
      await savePlayer(context, { id: 'patel', jerseyText });
      await deletePlayer(context, 'patel');
    });

    test('omits that player once the user agrees', async () => {
      const confirmOmission = jest.fn(async () => true);
      const rows = await exportMaxPrepsRows(confirmOmission);
      expect(confirmOmission).toHaveBeenCalledWith(['Dev Patel']);
      expect(rows.map((row) => row.split('|')[0])).toEqual(['Jersey', '1', '18', '22']);
    });

    test('is not written if the user declines', async () => {
      await shareMaxPrepsFile(context, REPORTED_GAME_ID, async () => false);
      expect(context.device.cacheFiles.contents.size).toBe(0);
    });
  });

  test('needs no jersey for a player who did not play', async () => {
    await savePlayer(context, { id: 'shaw', jerseyText: '' });
    expect(await exportMaxPrepsRows()).toHaveLength(5);
  });

  test('is refused for a game that has not been played', async () => {
    const game = await saveUpcomingGame();
    await expect(shareMaxPrepsFile(context, game.id)).rejects.toThrow('no player stats to export');
  });
});
