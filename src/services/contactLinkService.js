import { assignPriorities, compareContactLinks, createContactLink, PRIMARY_PRIORITY } from '../models/contactLink';
import { ValidationError } from '../models/errors';
import { assertOwnerExists, OWNER_COLLECTIONS, resolveOwner } from './ownerLookup';
import { requireRecord } from './recordLookup';

// An `ownerRef` is `{ ownerType, ownerId }`, and a `linkRef` adds `contactId`.

export const CONTACT_COLLECTIONS = ['contacts', 'contactLinks', ...OWNER_COLLECTIONS];

function listOwnerLinks(contactLinks, { ownerType, ownerId }) {
  return contactLinks
    .listBy('ownerId', ownerId)
    .filter((link) => link.ownerType === ownerType)
    .sort(compareContactLinks);
}

/**
 * Replaces the owner's ordered links with `updateLinks(links)`. Every change to links passes through here, so the
 * priorities always run 0, 1, 2…. Links whose contact was lost to a storage recovery are dropped.
 */
function stageOwnerLinks({ contacts, contactLinks }, ownerRef, updateLinks) {
  const storedLinks = listOwnerLinks(contactLinks, ownerRef);
  const links = updateLinks(storedLinks.filter((link) => contacts.getById(link.contactId)));
  const keptIds = new Set(links.map((link) => link.id));
  for (const { id } of storedLinks) if (!keptIds.has(id)) contactLinks.removeRecord(id);
  for (const link of assignPriorities(links)) contactLinks.putRecord(link);
}

/** Appends the contact to the owner's list, unless it is already there. */
export function stageLink(transaction, linkRef) {
  assertOwnerExists(transaction, linkRef);
  stageOwnerLinks(transaction, linkRef, (links) =>
    links.some((link) => link.contactId === linkRef.contactId)
      ? links
      : [...links, createContactLink({ ...linkRef, priority: null })],
  );
}

export function stageUnlink(transaction, linkRef) {
  stageOwnerLinks(transaction, linkRef, (links) => links.filter((link) => link.contactId !== linkRef.contactId));
}

function requireLinkIndex(links, contactId) {
  const index = links.findIndex((link) => link.contactId === contactId);
  if (index === -1) throw new ValidationError('This contact is no longer linked here.');
  return index;
}

function reorderLinks({ store }, ownerRef, updateLinks) {
  return store.runTransaction(CONTACT_COLLECTIONS, (transaction) =>
    stageOwnerLinks(transaction, ownerRef, updateLinks),
  );
}

function repositionLink(context, linkRef, getTargetIndex) {
  return reorderLinks(context, linkRef, (links) => {
    const index = requireLinkIndex(links, linkRef.contactId);
    const [link] = links.splice(index, 1);
    links.splice(getTargetIndex(index), 0, link);
    return links;
  });
}

/** Lists the owner's contacts in priority order, skipping links whose contact is missing. */
export function listLinkedContacts({ contacts, contactLinks }, ownerRef) {
  return listOwnerLinks(contactLinks, ownerRef)
    .map((link) => contacts.getById(link.contactId))
    .filter(Boolean);
}

/** Resolves to `{ owner, contacts }`, with the primary contact first. */
export async function getOwnerContacts({ store }, ownerRef) {
  const collections = await store.readCollections(CONTACT_COLLECTIONS);
  return { owner: resolveOwner(collections, ownerRef), contacts: listLinkedContacts(collections, ownerRef) };
}

export function linkContact({ store }, linkRef) {
  return store.runTransaction(CONTACT_COLLECTIONS, (transaction) => {
    requireRecord(transaction.contacts, linkRef.contactId, 'contact');
    stageLink(transaction, linkRef);
  });
}

export function unlinkContact({ store }, linkRef) {
  return store.runTransaction(CONTACT_COLLECTIONS, (transaction) => stageUnlink(transaction, linkRef));
}

/** Makes the contact primary. The former primary becomes the first secondary. */
export const promoteContact = (context, linkRef) => repositionLink(context, linkRef, () => PRIMARY_PRIORITY);

/** `offset` is -1 to move up or 1 to move down. A move past either end changes nothing. */
export const moveContact = (context, linkRef, offset) =>
  repositionLink(context, linkRef, (index) => Math.max(PRIMARY_PRIORITY, index + offset));

export function swapContacts(context, linkRef, otherContactId) {
  return reorderLinks(context, linkRef, (links) => {
    const index = requireLinkIndex(links, linkRef.contactId);
    const otherIndex = requireLinkIndex(links, otherContactId);
    [links[index], links[otherIndex]] = [links[otherIndex], links[index]];
    return links;
  });
}
