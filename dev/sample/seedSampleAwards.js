import { saveAward } from '../../src/services/awardService';
import { getImagePath } from '../../src/services/imageFiles';
import { getSampleDate } from './getSampleDate';
import base64ByImageName from './sampleImages.json';
import { FOLLOWED_PLAYER, HAWKS, STORM } from './sampleRosters';

const AWARDS = [
  {
    title: 'River Cup Champions',
    daysAgo: 4,
    ownerType: 'team',
    ownerId: HAWKS.id,
    notes: 'Beat Lakeview 9–8 in overtime to bring the cup home.',
    imageUris: ['sample-trophy.png', 'sample-certificate.png'],
  },
  {
    title: 'Game MVP',
    daysAgo: 7,
    ownerType: 'player',
    ownerId: FOLLOWED_PLAYER.id,
    notes: 'Chosen by both coaches after the win over the Valley Vipers.',
    imageUris: ['sample-medal.png'],
  },
  {
    title: 'Player of the Week',
    daysAgo: 10,
    ownerType: 'player',
    ownerId: 'sample-grant',
    imageUris: ['sample-certificate.png'],
  },
  { title: 'League Sportsmanship Award', daysAgo: 20, ownerType: 'team', ownerId: STORM.id },
  { title: 'Goalkeeper of the Month', daysAgo: 27, ownerType: 'player', ownerId: 'sample-reyes' },
  { title: 'All-League First Team', daysAgo: 366, ownerType: 'player', ownerId: 'sample-cole' },
];

export async function seedSampleAwards(context) {
  for (const [imageName, base64] of Object.entries(base64ByImageName)) {
    await context.device.files.writeBase64(getImagePath(imageName), base64);
  }
  for (const [index, { daysAgo, ...award }] of AWARDS.entries()) {
    await saveAward(context, { ...award, id: `sample-award-${index + 1}`, date: getSampleDate(context, daysAgo) });
  }
}
