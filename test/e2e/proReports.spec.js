import { seedLongCareer, seedShortCareer } from '../support/careerFixtures';
import { getTableCell, openApp, openMoreItem, openTab, pressButton, pressDialogButton } from './support/app';
import { expect, test } from './support/fixtures';
import { capturePdf } from './support/pdf';
import { grantPro } from './support/pro';

const FIELD_COLUMNS = ['Games played', 'Goals', 'Assists', 'Points', 'Shots', 'Shooting %', 'Ground balls'];

async function readFieldRow(page, rowLabel) {
  const cellTexts = await Promise.all(FIELD_COLUMNS.map((column) => getTableCell(page, rowLabel, column).innerText()));
  return cellTexts.join(' ');
}

async function openPlayer(page) {
  await openMoreItem(page, 'Players');
  await pressButton(page, /^Miles /);
}

async function requestSeasonBook(page) {
  await pressButton(page, 'More exports');
  await pressDialogButton(page, 'Season book');
}

async function exportRecruitingSheet(page) {
  await pressButton(page, 'Share stats');
  return capturePdf(page, () => pressDialogButton(page, 'Recruiting sheet'));
}

test('Pro: the recruiting sheet’s figures equal those in Stats', async ({ page }) => {
  await grantPro(page);
  await openApp(page, seedShortCareer);
  await openPlayer(page);
  const { pageTexts, text } = await exportRecruitingSheet(page);
  expect(pageTexts).toHaveLength(1);

  await pressButton(page, 'Career stats');
  await openTab(page, 'Career');
  expect(text).toContain(`Spring 2027 · Hawks ${await readFieldRow(page, 'Spring 2027')}`);
  expect(text).toContain(`Career ${await readFieldRow(page, 'Career')}`);
});

for (const [name, careerOptions] of Object.entries({
  'the most seasons': {},
  'the most awards': { seasonCount: 1, awardTitle: 'MVP' },
})) {
  test(`Pro: a recruiting sheet with ${name} is one page`, async ({ page }) => {
    await grantPro(page);
    await openApp(page, (context) => seedLongCareer(context, careerOptions));
    await openPlayer(page);
    expect((await exportRecruitingSheet(page)).pageTexts).toHaveLength(1);
  });
}

test('Pro: the season book’s figures equal those in Stats', async ({ page }) => {
  await grantPro(page);
  await openApp(page, seedShortCareer);
  await openTab(page, 'Stats');
  await openTab(page, 'Sheet');
  const { text } = await capturePdf(page, () => requestSeasonBook(page));
  expect(text).toContain(`#22 Miles Grant ${await readFieldRow(page, '#22 Grant')}`);
  expect(text).toContain(`#3 Dev Patel ${await readFieldRow(page, '#3 Patel')}`);
});

test('Pro: the season book asks which season when there are several', async ({ page }) => {
  await grantPro(page);
  await openApp(page, seedShortCareer);
  await openPlayer(page);
  await pressButton(page, 'Share stats');
  await pressDialogButton(page, 'Season book');
  const { pageTexts } = await capturePdf(page, () => pressDialogButton(page, 'Miles Grant · Spring 2026'));
  expect(pageTexts[0]).toContain('Spring 2026');
});

test('Pro: a locked season book leads to the Pro screen, and exports after the purchase', async ({ page }) => {
  await openApp(page, seedShortCareer);
  await openTab(page, 'Stats');
  await requestSeasonBook(page);
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Season book');
  await pressButton(page, 'Buy for $9.99');
  await pressButton(page, 'Choose a season');
  const { pageTexts } = await capturePdf(page, () => requestSeasonBook(page));
  expect(pageTexts[0]).toContain('Riverside Hawks');
});

test('Pro: a locked recruiting sheet leads to the Pro screen', async ({ page }) => {
  await openApp(page, seedShortCareer);
  await openPlayer(page);
  await pressButton(page, 'Share stats');
  await pressDialogButton(page, 'Recruiting sheet');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Pro');
});
