import { fillFields, getButton, getTextbox, getVisibleText, pressButton, pressDialogButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getFigure } from './support/games';
import { openSeededTeam } from './support/teams';

const TEXT_LABEL = 'One player per line';
// On a phone, the long press on the field is followed by a tap on the system's Paste.
const PASTE_MENU_TAP_COUNT = 1;

async function openImport(page) {
  await openSeededTeam(page, { playerCount: 2 });
  await pressButton(page, 'Import roster');
}

async function chooseRosterFile(page, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserPromise).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer });
}

async function reviewText(page, text) {
  await fillFields(page, { [TEXT_LABEL]: text });
  await pressButton(page, 'Review');
  await expect(page.getByRole('heading', { name: 'Review roster' })).toBeVisible();
}

test('Roster import: pasting 25 players takes at most six taps from the team', async ({ page }) => {
  await openSeededTeam(page, { playerCount: 0 });
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });
  const lines = Array.from({ length: 25 }, (_, index) => `${index} Sam ${String.fromCharCode(65 + index)}ale M`);

  await pressButton(page, 'Import roster');
  await getTextbox(page, TEXT_LABEL).click();
  await page.keyboard.insertText(lines.join('\n'));
  await pressButton(page, 'Review');
  await pressButton(page, 'Add 25 players');

  await expect(getVisibleText(page, 'Hawks · 25 players')).toBeVisible();
  const { tapCount } = await tapCounter.jsonValue();
  expect(tapCount + PASTE_MENU_TAP_COUNT).toBe(5);
});

test('Roster import: a file is reviewed, corrected and added without doubling a player', async ({ page }) => {
  await openImport(page);
  await chooseRosterFile(
    page,
    Buffer.from('No.;Name;Pos\n1;Jose Reyes;G\n7/21;Kai Ito;FO\n9;Sam Lund;A\n;Pat Hale;Coach'),
  );
  for (const figure of ['New: 2', 'Matched: 1', 'Left out: 1']) await expect(getFigure(page, figure)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Include #9 Sam Lund' }).click();
  await pressButton(page, /^Correct Kai Ito.*is not a jersey number/);
  await fillFields(page, { 'Jersey number': '07' });
  await pressDialogButton(page, 'Done');
  await pressButton(page, 'Add 1 player');
  await expect(getButton(page, 'Kai Ito, #07 · Faceoff')).toBeVisible();
  await expect(getVisibleText(page, 'Hawks · 3 players')).toBeVisible();
});

test('Roster import: swapped names match a saved player, whose number is replaced on request', async ({ page }) => {
  await openImport(page);
  await reviewText(page, '9 Grant Miles');
  await pressButton(page, 'Swap first and last names');
  await page.getByRole('switch', { name: 'Replace saved details' }).click();
  await pressButton(page, 'Update 1 player');
  await expect(getButton(page, 'Miles Grant, #9 · Attack')).toBeVisible();
});

test('Roster import: going back from the review keeps the pasted text', async ({ page }) => {
  await openImport(page);
  await reviewText(page, '18 Kai Ito');
  await pressButton(page, 'Back');
  await expect(getTextbox(page, TEXT_LABEL)).toHaveValue('18 Kai Ito');
});

test('Roster import: a file that is not UTF-8 is refused with the reason', async ({ page }) => {
  await openImport(page);
  await chooseRosterFile(page, Buffer.from('Name\nZoë Chen', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
});
