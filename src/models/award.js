import { compareText } from '../utils/text';
import { getYear } from './localDate';

export const AWARD_DEFAULTS = { title: '', ownerType: 'player', ownerId: null, notes: '', imageUris: [] };

export const compareAwardsNewestFirst = (left, right) =>
  compareText(right.date, left.date) || compareText(left.title, right.title);

/** `award` is an item of listAwards, which adds `owner`. */
export const getAwardSearchText = (award) => `${award.title} ${award.owner.name} ${getYear(award.date)}`;
