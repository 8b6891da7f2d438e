import { seedSamplePlays } from '../../dev/sample/seedSamplePlays';
import { addStep, setStepNote } from '../../src/models/play/stepEdits';
import { updatePlaySteps } from '../../src/services/playService';
import { createBoard } from '../support/boardFactories';
import { seedGame, seedTeam } from '../support/factories';
import {
  fillFields,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  pressDialogButton,
  TABLET_VIEWPORT,
} from './support/app';
import { choosePlayOption, clickPoint, getField, getMarkerCenter, openPlay } from './support/board';
import { expect, test } from './support/fixtures';
import { capturePdf } from './support/pdf';

const LONG_PLAY_STEP_COUNT = 7;

const getPlayCards = (page) => page.getByRole('button', { name: / field · \d+ steps?$/ });

const listPathData = (scope) =>
  scope.locator('path').evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));

async function seedPlaybook(context) {
  const game = await seedGame(context, await seedTeam(context, { playerCount: 30 }));
  await seedSamplePlays(context, { gameId: game.id });
}

async function seedPlaybookWithLongPlay(context) {
  await seedPlaybook(context);
  let board = createBoard([['goalkeeper', [30, 50]]]);
  for (let number = 1; number <= LONG_PLAY_STEP_COUNT; number += 1) {
    board = setStepNote(number === 1 ? board : addStep(board), `${'Go.\n'.repeat(number * number)}End ${number}`);
  }
  await updatePlaySteps(context, 'sample-play-mens-2-3-1', () => board.steps);
}

test('Tactics: a three-play packet prints with a cover, no blank page and no split step', async ({ page }) => {
  await openApp(page, seedPlaybookWithLongPlay);
  await openTab(page, 'Tactics');
  await openTab(page, 'Packets');
  await pressButton(page, /^Game-day plan/);
  const { pageTexts } = await capturePdf(page, () => pressButton(page, 'Export PDF'));

  expect(pageTexts[0]).toMatch(/vs Northgate.*Miles Grant/s);
  const wholeStepCounts = pageTexts.slice(1, -2).map((text) => text.match(/Step (\d)\sG\s.*?End\s\1/gs)?.length);
  expect(wholeStepCounts).toEqual([4, 3]);
  expect(pageTexts.at(-2)).toMatch(/3-3 man-up.*Step 3.*open\./s);
  expect(pageTexts.at(-1)).toMatch(/Settled clear.*Step 3.*onside\./s);
});

test('Tactics: a label that looks like markup prints as typed', async ({ page }) => {
  await openApp(page, seedPlaybook);
  await openPlay(page, '2-3-1 alley dodge');
  await clickPoint(page, await getMarkerCenter(page, 'Player A2'));
  await pressButton(page, 'Label');
  await fillFields(page, { Label: '</text><script>' });
  await pressButton(page, 'Done');
  const { text } = await capturePdf(page, () => choosePlayOption(page, 'Export PDF'));
  expect(text.match(/<\/text><script>/g)).toHaveLength(4);
});

test('Tactics: the editor, the thumbnail and the PDF draw the same paths', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openApp(page, seedPlaybook);
  await openPlay(page, '2-3-1 alley dodge');
  await expect(getField(page)).toHaveAccessibleName(/^Men’s half/);
  const editorPaths = await listPathData(getField(page));
  const thumbnailPaths = await listPathData(getButton(page, /^2-3-1 alley dodge,/));
  const [printablePage] = await Promise.all([page.waitForEvent('popup'), choosePlayOption(page, 'Export PDF')]);
  await printablePage.waitForURL(/^blob:/);

  expect(editorPaths.length).toBeGreaterThan(10);
  expect(thumbnailPaths.slice(0, editorPaths.length)).toEqual(editorPaths);
  expect(await listPathData(printablePage.locator('.step-row svg').first())).toEqual(thumbnailPaths);
});

test('Tactics: a packet is built from a play and reordered', async ({ page }) => {
  await openApp(page, seedPlaybook);
  await openPlay(page, 'Draw setup');
  await choosePlayOption(page, 'Add to packet');
  await pressButton(page, 'New Packet');
  await fillFields(page, { 'Packet name': 'Semifinal' });
  await page.getByRole('combobox', { name: 'Game' }).selectOption({ index: 1 });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'vs Northgate · Apr 10, 2027')).toBeVisible();

  await pressButton(page, 'Add plays');
  await page.getByRole('checkbox', { name: '8 m free position' }).click();
  await pressButton(page, 'Add 1 play');
  await pressButton(page, 'Options for 8 m free position');
  await pressButton(page, 'Move up');
  const getCardTop = async (name) => (await getButton(page, name).boundingBox()).y;
  await expect.poll(async () => (await getCardTop(/^Draw setup/)) - (await getCardTop(/^8 m/))).toBeGreaterThan(0);
});

test('Tactics: a renamed play is found by search', async ({ page }) => {
  await openApp(page, seedPlaybook);
  await openPlay(page, 'Draw setup');
  await choosePlayOption(page, 'Rename');
  await fillFields(page, { Name: 'Thunder' });
  await pressDialogButton(page, 'Save');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox', { name: 'Search plays' }).fill('thun');
  await expect(getPlayCards(page)).toHaveText([/Thunder/]);
});

test('Tactics: a deleted play leaves the list and its packet', async ({ page }) => {
  await openApp(page, seedPlaybook);
  await openPlay(page, '2-3-1 alley dodge');
  await choosePlayOption(page, 'Delete play');
  await pressDialogButton(page, 'Delete');
  await expect(getPlayCards(page)).toHaveCount(4);
  await openTab(page, 'Packets');
  await expect(getButton(page, /^Game-day plan, 2 plays/)).toBeVisible();
});

test('Tactics: a damaged play is listed and can be deleted', async ({ page }) => {
  await openApp(page, ({ store }) =>
    store.runTransaction(['plays'], ({ plays }) => plays.putRecord({ id: 'damaged', name: 'Wheel', steps: null })),
  );
  await openTab(page, 'Tactics');
  await pressButton(page, 'Wheel, This play is damaged');
  await pressButton(page, 'Delete play');
  await pressDialogButton(page, 'Delete');
  await expect(getVisibleText(page, 'No plays yet')).toBeVisible();
});
