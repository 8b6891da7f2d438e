import { compareText } from '../utils/text';

export const CONTACT_DEFAULTS = { name: '', relation: '', phone: '', email: '', sourceDeviceId: null };

export const compareContactsByName = (left, right) => compareText(left.name, right.name);

export const extractDigits = (phone) => phone.replace(/\D/g, '');

/** `contact` is an item of listContacts, which adds `ownerNames`. */
export const getContactSearchText = ({ name, relation, phone, email, ownerNames }) =>
  [name, relation, phone, extractDigits(phone), email, ...ownerNames].join(' ');
