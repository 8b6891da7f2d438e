import { savePlayer } from '../../src/services/playerService';
import { saveTeam } from '../../src/services/teamService';
import { seedGame, seedTeam } from '../support/factories';
import { parseCsv, seedReportedGame } from '../support/reportFixtures';
import {
  chooseRadio,
  fillFields,
  getButton,
  getTableCell,
  openApp,
  openMoreItem,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/app';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import { openCoachGame, openNewGameForm } from './support/games';
import { applyLiveSession, endRegulation, openLiveSession, recordStats } from './support/live';
import { capturePdf } from './support/pdf';

const FIELD_COLUMNS = ['Goals', 'Assists', 'Points', 'Shots', 'Shooting %', 'Ground balls'];
const GOALKEEPER_COLUMNS = ['Saves', 'Goals allowed', 'Save %', 'GAA per 60 minutes'];

/** What playLiveGame records. Each of `values` belongs to the column at the same index. */
const EXPECTED_ROWS = [
  { label: '#22 Grant', name: 'Miles Grant', columns: FIELD_COLUMNS, values: ['2', '0', '2', '3', '67%', '0'] },
  { label: '#3 Patel', name: 'Dev Patel', columns: FIELD_COLUMNS, values: ['1', '1', '2', '1', '100%', '1'] },
  { label: '#1 Reyes', name: 'José Reyes', columns: GOALKEEPER_COLUMNS, values: ['2', '1', '67%', '1.25'] },
];

async function playLiveGame(page) {
  await recordStats(page, '#3 Patel', 'Ground ball', 'Goal');
  await recordStats(page, '#22 Grant', 'Shot missed', 'Goal', 'Assisted goal');
  await chooseRadio(page, '#3 Patel');
  for (const name of ['Save', 'Their goal', 'Save']) await pressButton(page, name);
  await endRegulation(page);
}

async function expectTableRows(page) {
  for (const { label, columns, values } of EXPECTED_ROWS) {
    for (const [index, column] of columns.entries())
      await expect(getTableCell(page, label, column)).toHaveText(values[index]);
  }
}

function expectCsvRows(rows) {
  for (const { name, columns, values } of EXPECTED_ROWS) {
    const playerRow = rows.find((row) => row.Player === name);
    expect(columns.map((column) => playerRow[column])).toEqual(values);
  }
}

const exportPdf = (page, buttonName) => capturePdf(page, () => pressButton(page, buttonName));

async function exportFile(page, buttonName, itemName) {
  await pressButton(page, buttonName);
  return captureDownload(page, () => pressDialogButton(page, itemName));
}

const exportCsvRows = async (page, itemName) => parseCsv((await exportFile(page, 'Export CSV', itemName)).text);

async function openStatsTab(page) {
  await page.reload();
  await openTab(page, 'Stats');
}

test('Reports: the live totals, the detail, Stats, the CSV and the PDFs agree', async ({ page }) => {
  await openLiveSession(page);
  await playLiveGame(page);
  await pressButton(page, 'Timeline');
  await openTab(page, 'Box score');
  await expectTableRows(page);
  await pressButton(page, 'Back to scoring');

  await applyLiveSession(page);
  await expectTableRows(page);
  const report = await exportPdf(page, 'PDF report');
  expect(report.text).toContain('#22 Miles Grant 2 0 2 3 67% 0');
  expect(report.text).toContain('#3 Dev Patel 1 1 2 1 100% 1');
  expect(report.text).toContain('#1 José Reyes 48:00 2 1 67% 1.25');

  await openStatsTab(page);
  await openTab(page, 'Sheet');
  await expectTableRows(page);
  expectCsvRows(await exportCsvRows(page, 'Game by game'));
  expectCsvRows(await exportCsvRows(page, 'Totals'));
  const sheet = await exportPdf(page, 'Stat sheet PDF');
  expect(sheet.text).toContain('#22 Miles Grant 1 2 0 2 3 67% 0');
  expect(sheet.text).toContain('#3 Dev Patel 1 1 1 2 1 100% 1');
  expect(sheet.text).toContain('#1 José Reyes 1 48:00 2 1 67% 1.25');
});

test('Reports: 60 players print as whole rows, under a header on every page', async ({ page }) => {
  await openCoachGame(page, async (context) =>
    seedGame(context, await seedTeam(context, { playerCount: 60 }), { ourScore: 1 }),
  );
  const { pageTexts, text } = await exportPdf(page, 'PDF report');
  const fieldRowPattern = /^#\d+ \S+ \S+ 0 0 0 0 — 0 0 0$/gm;
  const fieldPageTexts = pageTexts.filter((pageText) => pageText.match(fieldRowPattern));

  // Two of the players are goalkeepers.
  expect(text.match(fieldRowPattern)).toHaveLength(58);
  expect(fieldPageTexts.length).toBeGreaterThan(1);
  for (const pageText of fieldPageTexts) expect(pageText.split(fieldRowPattern)[0]).toContain('Player G A Pts Sh');
});

test('Reports: markup in names and notes prints as typed', async ({ page }) => {
  await openCoachGame(page, async (context) => {
    await seedReportedGame(context, { venue: '<b>R&D</b>', notes: '<img src=x> &amp;' });
    await savePlayer(context, { id: 'grant', lastName: '</text><script>' });
    await saveTeam(context, { id: 'hawks', name: '"}</style>\\' });
  });
  await pressButton(page, 'PDF report');
  await page.getByRole('switch', { name: 'Game notes' }).click();
  const { text } = await exportPdf(page, 'Create PDF');
  for (const expected of ['</text><script>', '<b>R&D</b>', '<img src=x> &amp;', '"}</style>\\ vs Northgate · Apr 10'])
    expect(text).toContain(expected);
});

test('Reports: game notes stay out of the PDF by default', async ({ page }) => {
  await openCoachGame(page, (context) => seedReportedGame(context, { notes: 'Ride harder' }));
  await pressButton(page, 'PDF report');
  const { text } = await exportPdf(page, 'Create PDF');
  expect(text).toContain('Riverside Hawks vs Northgate');
  expect(text).not.toContain('Ride harder');
});

test('Reports: a failed print is shown, and the next try works', async ({ page }) => {
  await openCoachGame(page, seedReportedGame);
  await page.evaluate(() => {
    const { printer } = window.previewDevice;
    const { printToFile } = printer;
    printer.printToFile = () => {
      printer.printToFile = printToFile;
      return Promise.reject(new Error('PDF was not rendered'));
    };
  });
  await pressButton(page, 'PDF report');
  await pressButton(page.getByRole('dialog', { name: 'That did not work' }), 'OK');
  expect((await exportPdf(page, 'PDF report')).text).toContain('Riverside Hawks vs Northgate');
});

test('Reports: a game is shared as text', async ({ page }) => {
  await openCoachGame(page, seedReportedGame);
  expect((await exportFile(page, 'Share', 'Text summary')).text).toContain('Riverside Hawks 4, Northgate 1');
});

test('Reports: a player is shared as text', async ({ page }) => {
  await openApp(page, seedReportedGame);
  await openMoreItem(page, 'Players');
  await pressButton(page, /^Miles Grant/);
  expect((await exportFile(page, 'Share stats', 'Text summary')).text).toContain('3 goals, 1 assist, 4 points');
});

test('Reports: the MaxPreps file starts with its header', async ({ page }) => {
  await openCoachGame(page, seedReportedGame);
  expect((await exportFile(page, 'Share', 'MaxPreps file')).text).toMatch(/^Jersey\|Goals\|Assists\|/);
});

test('Reports: MaxPreps names the players who share a jersey', async ({ page }) => {
  await openCoachGame(page, async (context) => {
    await seedReportedGame(context);
    await savePlayer(context, { id: 'patel', jerseyText: '22' });
  });
  await pressButton(page, 'Share');
  await pressDialogButton(page, 'MaxPreps file');
  await expect(page.getByRole('dialog')).toContainText('#22 is shared: Miles Grant, Dev Patel');
});

test('Reports: the CSV follows the Stats filter', async ({ page }) => {
  await openApp(page, seedReportedGame);
  await openTab(page, 'Stats');
  await pressButton(page, /^Player: /);
  await chooseRadio(page, /Miles Grant/);
  await expect(getButton(page, /^Player: .*Grant/)).toBeVisible();
  expect(await exportCsvRows(page, 'Game by game')).toMatchObject([{ Player: 'Miles Grant' }]);
});

test.describe(() => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  async function saveLateEveningGame(page) {
    await page.clock.setFixedTime('2027-04-10T23:30:00-07:00');
    await openNewGameForm(page, 'Game', (context) => seedTeam(context, { playerCount: 1 }));
    await fillFields(page, { Opponent: 'Northgate' });
    await pressButton(page, 'Enter stats');
    await fillFields(page, { Shots: 1 });
    await pressButton(page, 'Save');
    await expect(getButton(page, 'PDF report')).toBeVisible();
    await page.reload();
  }

  async function importBackupFile(page, { name, text }) {
    await openMoreItem(page, 'Backup & Import');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose backup file')]);
    await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
    await pressButton(page, 'Import');
    await pressButton(page, 'Done');
    await page.reload();
  }

  async function expectExportsDatedApril10(page) {
    await pressButton(page, /^Northgate, /);
    expect((await exportPdf(page, 'PDF report')).text).toContain('Apr 10, 2027');
    await openStatsTab(page);
    expect(await exportCsvRows(page, 'Game by game')).toMatchObject([{ Date: '2027-04-10' }]);
  }

  test('Reports: April 10 at 23:30 in Los Angeles is April 10 in the PDF and the CSV', async ({ page }) => {
    await saveLateEveningGame(page);
    await expectExportsDatedApril10(page);
  });

  test('Reports: April 10 in Los Angeles is still April 10 after import in Auckland', async ({ page, browser }) => {
    await saveLateEveningGame(page);
    await openMoreItem(page, 'Backup & Import');
    const backupFile = await captureDownload(page, () => pressButton(page, 'Back up now'));

    const aucklandContext = await browser.newContext({ timezoneId: 'Pacific/Auckland' });
    const aucklandPage = await aucklandContext.newPage();
    await openApp(aucklandPage);
    await importBackupFile(aucklandPage, backupFile);
    await expectExportsDatedApril10(aucklandPage);
    await aucklandContext.close();
  });
});
