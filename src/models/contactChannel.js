const EXTENSION_SEPARATOR = /ext|[x,;]/i;

/** Returns the dialable main number, followed by any extensions. */
function splitPhone(phone) {
  return phone
    .split(EXTENSION_SEPARATOR)
    .map((part) => part.replace(/[^\d+*#]/g, '').replace(/#/g, '%23'))
    .filter(Boolean);
}

// Encoding keeps "?" and "&" in an address from adding mail headers.
const encodeEmail = (email) => email.split('@').map(encodeURIComponent).join('@');

/** The ways to reach a contact. `field` is the contact field that `buildUrl` takes. */
export const CONTACT_CHANNELS = {
  // Both platforms' dialers read a comma as a pause.
  call: { label: 'Call', field: 'phone', buildUrl: (phone) => `tel:${splitPhone(phone).join(',')}` },
  message: { label: 'Text', field: 'phone', buildUrl: (phone) => `sms:${splitPhone(phone)[0]}` },
  mail: { label: 'Email', field: 'email', buildUrl: (email) => `mailto:${encodeEmail(email)}` },
};

/** Lists the keys of CONTACT_CHANNELS for which `contact` has a phone number or an email address. */
export const listContactChannels = (contact) =>
  Object.keys(CONTACT_CHANNELS).filter((channel) => contact[CONTACT_CHANNELS[channel].field]);
