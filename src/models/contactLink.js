import { groupBy } from '../utils/collections';
import { compareText } from '../utils/text';
import { getOwnerKey } from './owner';

export const PRIMARY_PRIORITY = 0;

/** The id is derived so that a backup merge cannot duplicate a link. */
export const getContactLinkId = ({ ownerType, ownerId, contactId }) =>
  `${getOwnerKey({ ownerType, ownerId })}:${contactId}`;

export function createContactLink({ ownerType, ownerId, contactId, priority }) {
  return { id: getContactLinkId({ ownerType, ownerId, contactId }), contactId, ownerType, ownerId, priority };
}

/** A backup merge can leave equal priorities; the more recently changed link then comes first. */
export const compareContactLinks = (left, right) =>
  left.priority - right.priority || right.updatedAt - left.updatedAt || compareText(left.id, right.id);

/** Numbers one owner's `orderedLinks` 0, 1, 2…, and returns only the links whose priority changed. */
export const assignPriorities = (orderedLinks) =>
  orderedLinks.flatMap((link, priority) => (link.priority === priority ? [] : [{ ...link, priority }]));

/**
 * Numbers each owner's links in their current order, which leaves exactly one primary per owner. `links` must hold all
 * the links of every owner in it. Returns only the links whose priority changed.
 */
export function renumberContactLinks(links) {
  return [...groupBy(links, getOwnerKey).values()].flatMap((ownerLinks) =>
    assignPriorities(ownerLinks.sort(compareContactLinks)),
  );
}

export const formatPriority = (priority) => (priority === PRIMARY_PRIORITY ? 'Primary' : `Secondary ${priority}`);
