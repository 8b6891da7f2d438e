import { EMPTY_STEP, PLAY_LIMITS } from '../models/play/play';
import { buildTemplateSteps } from '../models/play/templates/buildTemplateSteps';
import { PLAY_TEMPLATES } from '../models/play/templates/playTemplates';
import { playInputSchema, playSchema, playStepsSchema } from '../models/schemas/playSchema';
import { parseInput, parseStoredRecord } from '../models/validation';
import { requireRecord } from './recordLookup';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Lists the plays, newest first. They are not validated: see isValidPlay. */
export async function listPlays({ store }) {
  const { plays } = await store.readCollections(['plays']);
  return plays.listAll().sort((left, right) => right.createdAt - left.createdAt);
}

export const isValidPlay = (play) => playSchema.safeParse(play).success;

export async function getPlay({ store }, playId) {
  const { plays } = await store.readCollections(['plays']);
  return parseStoredRecord(playSchema, plays.getById(playId));
}

/** Returns `baseName` plus `suffix`, truncated to the length limit and numbered if another play has that name. */
function createUniqueName(plays, baseName, suffix = '') {
  const usedNames = new Set(plays.listAll().map((play) => play.name));
  const formatName = (ending) =>
    baseName.slice(0, PLAY_LIMITS.nameLength - ending.length).replace(TRAILING_HIGH_SURROGATE, '') + ending;
  let name = formatName(suffix);
  for (let number = 2; usedNames.has(name); number += 1) name = formatName(`${suffix} ${number}`);
  return name;
}

function insertPlay({ store, device }, id, buildFields) {
  return store.runTransaction(['plays'], ({ plays }) => {
    const nowMs = device.getTime();
    const play = { ...buildFields(plays), id: id ?? device.createId(), createdAt: nowMs, updatedAt: nowMs };
    return plays.putRecord(parseInput(playSchema, play));
  });
}

export function createBlankPlay(context, { id, fieldType }) {
  return insertPlay(context, id, (plays) => ({
    name: createUniqueName(plays, 'Untitled play'),
    templateId: null,
    fieldType,
    steps: [EMPTY_STEP],
  }));
}

export function createPlayFromTemplate(context, { id, templateId }) {
  return insertPlay(context, id, (plays) => {
    const template = PLAY_TEMPLATES.find((candidate) => candidate.id === templateId);
    if (!template) throw new RangeError(`Unknown templateId=${templateId}`);
    return {
      name: createUniqueName(plays, template.name),
      templateId,
      fieldType: template.fieldType,
      steps: buildTemplateSteps(template),
    };
  });
}

export function duplicatePlay(context, playId) {
  return insertPlay(context, context.device.createId(), (plays) => {
    const original = requireRecord(plays, playId, 'play');
    return { ...original, name: createUniqueName(plays, original.name, ' copy') };
  });
}

function patchPlay({ store }, playId, computeFields) {
  return store.runTransaction(['plays'], ({ plays }) => {
    plays.patchRecord(playId, computeFields(requireRecord(plays, playId, 'play')));
  });
}

export const renamePlay = (context, playId, name) =>
  patchPlay(context, playId, () => parseInput(playInputSchema, { name }));

/** Replaces the play's steps with `computeSteps(storedSteps)`. */
export const updatePlaySteps = (context, playId, computeSteps) =>
  patchPlay(context, playId, (play) => ({ steps: parseInput(playStepsSchema, computeSteps(play.steps)) }));

/** Deletes the play and removes it from every packet. */
export function deletePlay({ store }, playId) {
  return store.runTransaction(['plays', 'packets'], ({ plays, packets }) => {
    for (const packet of packets.listAll().filter(({ playIds }) => playIds.includes(playId))) {
      packets.putRecord({ ...packet, playIds: packet.playIds.filter((id) => id !== playId) });
    }
    plays.removeRecord(playId);
  });
}
