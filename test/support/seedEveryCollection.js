import { saveAward } from '../../src/services/awardService';
import { saveContact } from '../../src/services/contactService';
import { saveGame } from '../../src/services/gameService';
import { getImagePath } from '../../src/services/imageFiles';
import { recordAction, undoAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { endGame } from '../../src/services/live/liveClockService';
import { getLiveSetup } from '../../src/services/live/liveQueryService';
import { startSession } from '../../src/services/live/liveSessionService';
import { savePacket } from '../../src/services/packetService';
import { deletePlayer, savePlayer } from '../../src/services/playerService';
import { createBlankPlay, renamePlay, updatePlaySteps } from '../../src/services/playService';
import { seedGame, seedTeam } from './factories';

/** One-pixel images of different colours. */
export const IMAGES_BY_NAME = {
  'photo.png': 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNQTX4NAAIkAXSaGkHUAAAAAElFTkSuQmCC',
  'logo.png': 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4WSwGAAPrAYPijIcLAAAAAElFTkSuQmCC',
  'trophy.png': 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGMQSzUBAAFEALBsWfmKAAAAAElFTkSuQmCC',
};

const PLAY_STEP = {
  order: 0,
  note: 'Dodge the alley.',
  items: [{ id: 'a1', kind: 'player', x: 0.25, y: 0.5, label: 'A1' }],
  strokes: [
    {
      id: 'run',
      kind: 'run',
      points: [
        [0.25, 0.5],
        [0.4, 0.2],
      ],
    },
  ],
};

/** Starts a session for `gameId` with the default setup. Resolves to its id. */
export async function startDefaultSession(context, gameId) {
  const { defaults } = await getLiveSetup(context, gameId);
  return (await startSession(context, gameId, defaults)).id;
}

async function seedAppliedGame(context, team) {
  await seedGame(context, team, { id: 'applied', opponent: 'Northgate', date: '2027-04-03' });
  const sessionId = await startDefaultSession(context, 'applied');
  await recordAction(context, sessionId, { action: 'goal', playerId: 'grant', assistPlayerId: 'patel' });
  await recordAction(context, sessionId, { action: 'save' });
  await endGame(context, sessionId);
  await applySession(context, sessionId);
}

async function seedOpenGame(context, team) {
  await seedGame(context, team, { id: 'open', opponent: 'Lakeview' });
  const sessionId = await startDefaultSession(context, 'open');
  await recordAction(context, sessionId, { action: 'goal', playerId: 'grant' });
  await recordAction(context, sessionId, { action: 'theirGoal' });
  await undoAction(context, sessionId);
  return sessionId;
}

async function seedContactsAndAward(context) {
  const ownerRef = { ownerType: 'player', ownerId: 'grant' };
  await saveContact(context, { id: 'dana', name: 'Dana Grant', relation: 'Mother', phone: '555-0100', ownerRef });
  await saveContact(context, { id: 'lee', name: 'Lee Grant', email: 'lee@example.com', ownerRef });
  await saveAward(context, {
    id: 'mvp',
    title: 'Most valuable player',
    date: '2027-04-01',
    ...ownerRef,
    imageUris: ['trophy.png'],
  });
}

async function seedTactics(context) {
  await createBlankPlay(context, { id: 'dodge', fieldType: 'mensHalf' });
  await renamePlay(context, 'dodge', 'Alley dodge');
  await updatePlaySteps(context, 'dodge', () => [PLAY_STEP]);
  await savePacket(context, { id: 'packet', name: 'Home opener', gameId: 'applied', playIds: ['dodge'] });
}

/**
 * Saves at least one record in every collection, and three images. The games are `applied` (1–0 from an applied
 * session), `open` (1–0 in a session in progress), `individual` and `draft`. Resolves to the open session's id.
 */
export async function seedEveryCollection(context) {
  for (const [name, base64] of Object.entries(IMAGES_BY_NAME)) {
    await context.device.files.writeBase64(getImagePath(name), base64);
  }
  const team = await seedTeam(context, { playerCount: 3, logoUri: 'logo.png' });
  await savePlayer(context, { id: 'grant', photoUri: 'photo.png', notes: 'Left hand 🥍\n"quick" \\ stick' });
  await savePlayer(context, { id: 'former', lastName: 'Former', jerseyText: '00' });
  await deletePlayer(context, 'former');

  await seedAppliedGame(context, team);
  await saveGame(context, {
    id: 'individual',
    opponent: 'Millbrook',
    date: '2027-03-20',
    ourScore: 7,
    theirScore: 9,
    lines: [{ playerId: 'grant', goals: 3, shots: 6 }],
  });
  await saveGame(context, {
    id: 'draft',
    status: 'draft',
    opponent: 'East Pines',
    date: '2027-03-27',
    lines: [{ playerId: 'grant', goals: 4, shots: 3 }],
  });
  await seedContactsAndAward(context);
  await seedTactics(context);
  return seedOpenGame(context, team);
}
