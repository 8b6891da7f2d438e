import base64ByImageName from '../../dev/sample/sampleImages.json';
import { saveAward } from '../../src/services/awardService';
import { getImagePath } from '../../src/services/imageFiles';
import { deletePlayer } from '../../src/services/playerService';
import { GRANT } from '../support/contactFactories';
import { seedTeam } from '../support/factories';
import {
  chooseRadio,
  fillFields,
  getButton,
  getVisibleText,
  openApp,
  openMoreItem,
  pressButton,
  pressDialogButton,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';

const IMAGE_NAMES = Object.keys(base64ByImageName);
const AWARD_CARD_NAME = 'MVP, Miles Grant · Apr 10, 2027';

async function seedAward(context) {
  await seedTeam(context);
  for (const name of IMAGE_NAMES) await context.device.files.writeBase64(getImagePath(name), base64ByImageName[name]);
  await saveAward(context, { title: 'MVP', date: '2027-04-10', ...GRANT, imageUris: IMAGE_NAMES });
}

async function openAwardList(page, seedRecords) {
  await openApp(page, seedRecords);
  await openMoreItem(page, 'Awards');
}

async function openViewer(page) {
  await openAwardList(page, seedAward);
  await pressButton(page, AWARD_CARD_NAME);
  await pressButton(page, 'View image 2 of 3');
  await expect(getViewerImage(page, 2)).toBeAttached();
}

const getViewerImage = (page, position) => page.getByRole('img', { name: `MVP, image ${position} of 3` });

test('Awards: a team award keeps its date, notes and image after a reload', async ({ page }) => {
  await openAwardList(page, seedTeam);
  await pressButton(page, 'New Award');
  await fillFields(page, { Title: 'League title', Date: '2027-05-22', Notes: 'Unbeaten at home' });
  await chooseRadio(page, 'Team');
  await page.getByRole('combobox', { name: 'Team' }).selectOption({ label: 'Riverside Hawks · Spring 2027' });
  await pressButton(page, 'Add image');
  const fileChooser = page.waitForEvent('filechooser');
  await pressDialogButton(page, 'Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(getButton(page, 'Remove image 1')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getButton(page, /^League title/)).toBeVisible();

  await page.reload();
  await openMoreItem(page, 'Awards');
  await pressButton(page, 'League title, Riverside Hawks · May 22, 2027');
  await expect(getVisibleText(page, 'Unbeaten at home')).toBeVisible();
  await expect(getButton(page, 'View image 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('Awards: one added from a player’s profile belongs to that player', async ({ page }) => {
  await openApp(page, seedTeam);
  await openMoreItem(page, 'Players');
  await pressButton(page, /^Dev Patel/);
  await pressButton(page, 'Add award');
  await fillFields(page, { Title: 'Most improved' });
  await pressButton(page, 'Save');
  await pressButton(page, /^Most improved/);
  await expect(getButton(page, 'Dev Patel')).toBeVisible();
});

test('Awards: an empty form asks for a title and an owner', async ({ page }) => {
  await openAwardList(page);
  await pressButton(page, 'New Award');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a title.',
    'Choose a player or a team.',
    /Not saved\. Enter a title\./,
  ]);
});

test('Awards: the viewer changes image by swipe and by button', async ({ page }) => {
  await openViewer(page);
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
  await expect(getViewerImage(page, 3)).toBeAttached();
  await expect(getButton(page, 'Next image')).toBeDisabled();
  await pressButton(page, 'Previous image');
  await expect(getViewerImage(page, 2)).toBeAttached();
});

test('Awards: a double tap zooms the viewer', async ({ page }) => {
  await openViewer(page);
  await page.mouse.dblclick(200, 400);
  const getImageWidth = async () => (await getViewerImage(page, 2).boundingBox()).width;
  await expect.poll(getImageWidth).toBeGreaterThan(page.viewportSize().width * 2);
});

test('Awards: a deleted player’s award keeps the name through an edit', async ({ page }) => {
  await openAwardList(page, async (context) => {
    await seedAward(context);
    await deletePlayer(context, GRANT.ownerId);
  });
  await pressButton(page, AWARD_CARD_NAME);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove image 1');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^View image/)).toHaveCount(2);
  await expect(getVisibleText(page, 'Miles Grant')).toBeVisible();
});

test('Awards: a tablet deletes the award shown beside the list', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openAwardList(page, seedAward);
  await pressButton(page, 'Delete award');
  await expect(page.getByRole('dialog')).toContainText('This removes the award and its 3 images.');
  await pressDialogButton(page, 'Delete');
  await expect(getVisibleText(page, 'No awards yet')).toBeVisible();
});
