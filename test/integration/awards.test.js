import {
  deleteAward,
  getAwardDetail,
  getAwardFormSource,
  getOwnerAwards,
  saveAward,
} from '../../src/services/awardService';
import { IMAGES_DIRECTORY } from '../../src/services/imageFiles';
import { pickImage } from '../../src/services/imageService';
import { deletePlayer } from '../../src/services/playerService';
import { deleteTeam } from '../../src/services/teamService';
import { GRANT, HAWKS } from '../support/contactFactories';
import { seedTeam } from '../support/factories';
import { createTestContext } from '../support/testContext';

let context;

async function saveAwardWithTwoImages() {
  const pickImageName = async () => (await pickImage(context, { source: 'library', format: 'jpg' })).imageName;
  return saveAward(context, {
    id: 'mvp',
    title: 'MVP',
    ...GRANT,
    imageUris: [await pickImageName(), await pickImageName()],
  });
}

beforeEach(async () => {
  context = createTestContext({
    startTimeMs: new Date(2027, 3, 10, 23, 30).getTime(),
    photos: { pickImage: async () => ({ status: 'picked', base64: 'AAAA' }) },
  });
  await seedTeam(context);
});

test('an award saved late in the evening takes the local date', async () => {
  expect((await saveAward(context, { title: 'MVP', ...GRANT })).date).toBe('2027-04-10');
});

test('an award needs a title and an owner', async () => {
  await expect(saveAward(context, { title: ' ' })).rejects.toMatchObject({
    fieldErrors: { title: 'Enter a title.', ownerId: 'Choose a player or a team.' },
  });
});

test.each([
  [1, 'grant'],
  [2, null],
])('with a roster of %i, a new award’s owner starts as %j', async (playerCount, expectedOwnerId) => {
  context = createTestContext();
  await seedTeam(context, { playerCount });
  expect((await getAwardFormSource(context, {})).award.ownerId).toBe(expectedOwnerId);
});

test('an owner lists only its own awards, newest first', async () => {
  await saveAward(context, { title: 'Older', date: '2026-05-01', ...GRANT });
  await saveAward(context, { title: 'Recent', date: '2027-03-01', ...GRANT });
  await saveAward(context, { title: 'League title', ...HAWKS });
  expect((await getOwnerAwards(context, GRANT)).awards.map((award) => award.title)).toEqual(['Recent', 'Older']);
});

test.each([
  ['Miles Grant', GRANT, deletePlayer],
  ['Riverside Hawks', HAWKS, deleteTeam],
])('an award still names %s after the deletion', async (name, ownerRef, deleteOwner) => {
  await saveAward(context, { id: 'mvp', title: 'MVP', ...ownerRef });
  await deleteOwner(context, ownerRef.ownerId);
  expect((await getAwardDetail(context, 'mvp')).owner).toMatchObject({ name, deleted: true });
});

test('a deleted player’s award stays editable', async () => {
  await saveAward(context, { id: 'mvp', title: 'MVP', ...GRANT });
  await deletePlayer(context, GRANT.ownerId);
  expect(await saveAward(context, { id: 'mvp', notes: 'Unanimous' })).toMatchObject({ ...GRANT, notes: 'Unanimous' });
});

test('a deleted player cannot get a new award', async () => {
  await deletePlayer(context, GRANT.ownerId);
  await expect(saveAward(context, { title: 'MVP', ...GRANT })).rejects.toThrow('This player no longer exists.');
});

test('removing an image deletes only its file', async () => {
  const keptNames = (await saveAwardWithTwoImages()).imageUris.slice(1);
  await saveAward(context, { id: 'mvp', imageUris: keptNames });
  expect(await context.device.files.listFiles(IMAGES_DIRECTORY)).toEqual(keptNames);
});

test('deleting an award deletes its image files', async () => {
  await saveAwardWithTwoImages();
  await deleteAward(context, 'mvp');
  expect(await context.device.files.listFiles(IMAGES_DIRECTORY)).toEqual([]);
});
