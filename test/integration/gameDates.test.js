/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { formatShortDate, parseLocalDate, toLocalDate } from '../../src/models/localDate';
import { getGameFormSource } from '../../src/services/gameFormService';
import { listGames, replaceDraft } from '../../src/services/gameService';
import { shareGameReport } from '../../src/services/reports/gameReport';
import { shareLinesCsv } from '../../src/services/reports/statsCsv';
import { exportBackupText, importBackupText } from '../support/backupTransfer';
import { seedTeam } from '../support/factories';
import { createPrintingContext, getLastPdfText, getLastSharedFile } from '../support/printingContext';
import { parseCsv } from '../support/reportFixtures';

const LATE_EVENING_MS = Date.parse('2027-04-10T23:30:00-07:00');

async function saveInLosAngeles() {
  globalThis.setTimeZone('America/Los_Angeles');
  const context = createPrintingContext();
  context.device.advanceTime(LATE_EVENING_MS - context.device.getTime());
  await seedTeam(context);
  const { values } = await getGameFormSource(context, { mode: 'coach' });
  await replaceDraft(context, { ...values, id: 'game1', ourScore: 1, status: 'saved' });
  return context;
}

async function importInAuckland() {
  const backupText = await exportBackupText(await saveInLosAngeles());
  globalThis.setTimeZone('Pacific/Auckland');
  const context = createPrintingContext();
  await importBackupText(context, backupText);
  return context;
}

test.each([
  ['America/Los_Angeles', '2027-04-10'],
  ['Pacific/Auckland', '2027-04-11'],
])('one instant in %s is dated %s', (timeZone, expected) => {
  globalThis.setTimeZone(timeZone);
  expect(toLocalDate(LATE_EVENING_MS)).toBe(expected);
});

describe.each([
  ['in Los Angeles', saveInLosAngeles],
  ['after import in Auckland', importInAuckland],
])('a game saved on April 10 at 23:30 in Los Angeles, %s', (_description, createContext) => {
  test('is listed as Apr 10', async () => {
    const [game] = await listGames(await createContext(), 'coach');
    expect(formatShortDate(game.date, '2027-05-01')).toBe('Apr 10');
  });

  test('opens the date picker on the 10th', async () => {
    const [game] = await listGames(await createContext(), 'coach');
    expect(parseLocalDate(game.date).getDate()).toBe(10);
  });

  test('is 2027-04-10 in the CSV', async () => {
    const context = await createContext();
    await shareLinesCsv(context, {});
    expect(parseCsv(getLastSharedFile(context).text)[0].Date).toBe('2027-04-10');
  });

  test('is Apr 10 in the PDF', async () => {
    const context = await createContext();
    await shareGameReport(context, 'game1');
    expect(getLastPdfText(context)).toContain('Apr 10, 2027');
  });
});
