import { createContactLink } from '../../src/models/contactLink';
import { saveGame } from '../../src/services/gameService';
import { getImagePath } from '../../src/services/imageFiles';
import { recordAction, undoAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { endGame } from '../../src/services/live/liveClockService';
import { getLiveSetup } from '../../src/services/live/liveQueryService';
import { startSession } from '../../src/services/live/liveSessionService';
import { deletePlayer, savePlayer } from '../../src/services/playerService';
import { seedGame, seedTeam } from './factories';

/** One-pixel images of different colours. */
export const IMAGES_BY_NAME = {
  'photo.png': 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNQTX4NAAIkAXSaGkHUAAAAAElFTkSuQmCC',
  'logo.png': 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4WSwGAAPrAYPijIcLAAAAAElFTkSuQmCC',
  'trophy.png': 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGMQSzUBAAFEALBsWfmKAAAAAElFTkSuQmCC',
};

const CONTACT_FIELDS = { relation: 'Parent', phone: '555-0100', email: '' };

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

const RECORDS_BY_COLLECTION = {
  contacts: [
    { id: 'dana', name: 'Dana Grant', ...CONTACT_FIELDS, sourceDeviceId: null },
    { id: 'lee', name: 'Lee Grant', ...CONTACT_FIELDS, sourceDeviceId: null },
  ],
  contactLinks: ['dana', 'lee'].map((contactId, priority) =>
    createContactLink({ ownerType: 'player', ownerId: 'grant', contactId, priority }),
  ),
  awards: [
    {
      id: 'mvp',
      title: 'Most valuable player',
      date: '2027-04-01',
      ownerType: 'player',
      ownerId: 'grant',
      notes: '',
      imageUris: ['trophy.png'],
    },
  ],
  plays: [
    { id: 'dodge', createdAt: 1, name: 'Alley dodge', templateId: null, fieldType: 'mensHalf', steps: [PLAY_STEP] },
  ],
  packets: [{ id: 'packet', createdAt: 1, name: 'Northgate plan', gameId: 'applied', playIds: ['dodge'] }],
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
  await context.store.runTransaction(Object.keys(RECORDS_BY_COLLECTION), (transaction) => {
    for (const [name, records] of Object.entries(RECORDS_BY_COLLECTION)) records.forEach(transaction[name].putRecord);
  });
  return seedOpenGame(context, team);
}
