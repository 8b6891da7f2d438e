import { compareContactsByName, CONTACT_DEFAULTS } from '../models/contact';
import { CONTACT_CHANNELS } from '../models/contactChannel';
import { findLocalCopy } from '../models/contactImport';
import { ValidationError } from '../models/errors';
import { contactInputSchema, contactSchema } from '../models/schemas/contactSchema';
import { parseInput, parseStoredRecord } from '../models/validation';
import { compareText } from '../utils/text';
import { CONTACT_COLLECTIONS, listLinkedContacts, stageLink, stageUnlink } from './contactLinkService';
import { resolveOwner } from './ownerLookup';

function listContactOwners(collections, contactId) {
  return collections.contactLinks
    .listBy('contactId', contactId)
    .map((link) => resolveOwner(collections, link))
    .filter((owner) => !owner.deleted)
    .sort((left, right) => compareText(left.name, right.name));
}

/** Lists every contact by name, each with the `ownerNames` of the players and teams that it is linked to. */
export async function listContacts({ store }) {
  const collections = await store.readCollections(CONTACT_COLLECTIONS);
  const listOwnerNames = (contactId) => [...new Set(listContactOwners(collections, contactId).map(({ name }) => name))];
  return collections.contacts
    .listAll()
    .sort(compareContactsByName)
    .map((contact) => ({ ...contact, ownerNames: listOwnerNames(contact.id) }));
}

/** Resolves to `{ contact, owners }`, where each owner has the contact's `priority` in its list, or to null. */
export async function getContactDetail({ store }, contactId) {
  const collections = await store.readCollections(CONTACT_COLLECTIONS);
  const contact = parseStoredRecord(contactSchema, collections.contacts.getById(contactId));
  if (!contact) return null;
  const owners = listContactOwners(collections, contactId).map((owner) => ({
    ...owner,
    priority: listLinkedContacts(collections, owner).findIndex(({ id }) => id === contactId),
  }));
  return { contact, owners };
}

/** Creates the contact `id`, or merges `changes` into the stored one. With `ownerRef`, the same save links it. */
export function saveContact({ store, device }, { id = device.createId(), ownerRef, ...changes }) {
  return store.runTransaction(CONTACT_COLLECTIONS, (transaction) => {
    const stored = transaction.contacts.getById(id) ?? CONTACT_DEFAULTS;
    const input = parseInput(contactInputSchema, { ...stored, ...changes });
    if (ownerRef) stageLink(transaction, { ...ownerRef, contactId: id });
    return transaction.contacts.putRecord({ ...input, id });
  });
}

/** Deletes the contact and its links. Where it was primary, the next contact is promoted. */
export function deleteContact({ store }, contactId) {
  return store.runTransaction(CONTACT_COLLECTIONS, (transaction) => {
    for (const link of transaction.contactLinks.listBy('contactId', contactId)) stageUnlink(transaction, link);
    transaction.contacts.removeRecord(contactId);
  });
}

/**
 * Opens the address book and saves nothing. Resolves to `{ status }`: denied, notShared, cancelled, or picked with
 * `deviceContact` and, if it already has a local copy, that copy's `contactId`.
 */
export async function pickDeviceContact({ store, device }) {
  const { status, contact: deviceContact } = await device.addressBook.pickContact().catch(() => {
    throw new ValidationError('Your address book could not be read. Try again or enter the contact manually.');
  });
  if (status !== 'picked') return { status };
  const { contacts } = await store.readCollections(['contacts']);
  return { status, deviceContact, contactId: findLocalCopy(contacts.listAll(), deviceContact)?.id };
}

/** Opens the phone, messaging or mail app for `contact`. `channel` is a key of CONTACT_CHANNELS. */
export async function openContactChannel({ device }, contact, channel) {
  const { label, field, buildUrl } = CONTACT_CHANNELS[channel];
  await device.links.openUrl(buildUrl(contact[field])).catch(() => {
    throw new ValidationError(`No app on this device can ${label.toLowerCase()} ${contact[field]}.`);
  });
}
