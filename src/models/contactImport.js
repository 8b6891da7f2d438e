import { groupBy } from '../utils/collections';
import { normalizeText } from '../utils/text';
import { extractDigits } from './contact';

// A `deviceContact` is an address book entry: `{ sourceDeviceId, name, phones, emails }`.

const listDistinctValues = (values, getKey) =>
  [...groupBy(values.filter(Boolean), getKey).values()].map(([firstValue]) => firstValue);

const includesValue = (values, value, getKey) => value !== '' && values.map(getKey).includes(getKey(value));

function isSamePerson(contact, { name, phones, emails }) {
  if (normalizeText(contact.name) !== normalizeText(name)) return false;
  return includesValue(phones, contact.phone, extractDigits) || includesValue(emails, contact.email, normalizeText);
}

/**
 * Returns the local copy of `deviceContact` among `contacts`, or null. A contact that was typed in or restored from a
 * backup has no `sourceDeviceId`, so the same name with a shared phone number or email address also matches.
 */
export function findLocalCopy(contacts, deviceContact) {
  return (
    contacts.find((contact) => contact.sourceDeviceId === deviceContact.sourceDeviceId) ??
    contacts.find((contact) => isSamePerson(contact, deviceContact)) ??
    null
  );
}

/** Returns the review form's initial `values` and its `phones` and `emails` choices. Stored values come first. */
export function buildImportReview(contact, deviceContact) {
  const phones = listDistinctValues([contact.phone, ...deviceContact.phones], extractDigits);
  const emails = listDistinctValues([contact.email, ...deviceContact.emails], normalizeText);
  const values = {
    ...contact,
    name: contact.name || deviceContact.name,
    phone: phones[0] ?? '',
    email: emails[0] ?? '',
    sourceDeviceId: deviceContact.sourceDeviceId,
  };
  return { values, phones, emails };
}
