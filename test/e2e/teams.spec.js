import {
  chooseRadio,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  openMoreItem,
  pressButton,
  pressDialogButton,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';
import { openSeededTeam } from './support/teams';

test('Teams: a new team continues to its roster import, then opens', async ({ page }) => {
  await openApp(page);
  await openMoreItem(page, 'Teams');
  await pressButton(page, 'New Team');
  await fillFields(page, {
    'Team name': 'Harbor Owls',
    'Short name': 'Owls',
    Season: 'Fall',
    'Home field': 'Pier Park',
  });
  await chooseRadio(page, 'Girls’ game');
  await pressButton(page, 'Save & add roster');
  await fillFields(page, { 'One player per line': '4 Mia Marsh M' });
  await pressButton(page, 'Review');
  await pressButton(page, 'Add 1 player');
  await expect(getVisibleText(page, 'Fall · Girls’ game')).toBeVisible();
  await expect(getVisibleText(page, 'Owls · 1 player · Home: Pier Park')).toBeVisible();
});

test('Teams: Save & add another types a roster without leaving the form', async ({ page }) => {
  await openSeededTeam(page, { playerCount: 0 });
  await pressButton(page, 'Add player');
  for (const [firstName, lastName, jersey] of [
    ['Sam', 'Lund', '0'],
    ['Kai', 'Ito', '00'],
  ]) {
    await expect(getTextbox(page, 'First name')).toBeFocused();
    await fillFields(page, { 'First name': firstName, 'Last name': lastName, 'Jersey number': jersey });
    await pressButton(page, 'Save & add another');
    await expect(getVisibleText(page, `#${jersey} ${firstName} ${lastName} was added.`)).toBeVisible();
  }
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Sam Lund, #0')).toBeVisible();
  await expect(getButton(page, 'Kai Ito, #00')).toBeVisible();
});

test('Teams: a removed player can be added back', async ({ page }) => {
  await openSeededTeam(page);
  await pressButton(page, 'Remove Dev Patel');
  await pressDialogButton(page, 'Remove');
  await expect(getVisibleText(page, 'Hawks · 4 players')).toBeVisible();

  await pressButton(page, 'Add player');
  await pressDialogButton(page, 'Existing players');
  await page.getByRole('checkbox', { name: '#3 Dev Patel' }).click();
  await pressDialogButton(page, 'Add 1 player');
  await expect(getButton(page, /^Dev Patel/)).toBeVisible();
});

test('Teams: a new season copies the returning players', async ({ page }) => {
  await openSeededTeam(page);
  await pressButton(page, 'Team options');
  await pressDialogButton(page, 'New Season');
  await page.getByRole('checkbox', { name: '#1 José Reyes' }).click();
  await pressButton(page, 'Start season');
  await expect(getVisibleText(page, 'Hawks · 4 players')).toBeVisible();

  await page.reload();
  await openMoreItem(page, 'Teams');
  await expect(getButton(page, 'Riverside Hawks, Spring 2028 · 4 players')).toBeVisible();
  await expect(getButton(page, 'Riverside Hawks, Spring 2027 · 5 players')).toBeVisible();
});

test('Teams: on a tablet, deleting the team clears the list and the detail', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openSeededTeam(page);
  await pressButton(page, 'Team options');
  await pressDialogButton(page, 'Delete team');
  await expect(page.getByRole('dialog')).toContainText('Its games and awards keep its name');
  await pressDialogButton(page, 'Delete');
  await expect(getVisibleText(page, 'No teams yet')).toBeVisible();
  await expect(getVisibleText(page, 'Riverside Hawks')).toHaveCount(0);
});
