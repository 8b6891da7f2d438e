import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

async function readContact(picked) {
  const { fullName, phones, emails } = await picked.getDetails([
    ContactField.FULL_NAME,
    ContactField.PHONES,
    ContactField.EMAILS,
  ]);
  return {
    sourceDeviceId: picked.id,
    name: fullName ?? '',
    phones: (phones ?? []).map((phone) => phone.number).filter(Boolean),
    emails: (emails ?? []).map((email) => email.address).filter(Boolean),
  };
}

export const addressBook = {
  /**
   * Resolves to `{ status }`: denied, notShared, cancelled, or picked with `contact` as
   * `{ sourceDeviceId, name, phones, emails }`.
   */
  async pickContact() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const picked = await Contact.presentPicker();
    if (!picked) return { status: 'cancelled' };

    try {
      return { status: 'picked', contact: await readContact(picked) };
    } catch (error) {
      // With limited access on iOS the picker lists every contact, but only the shared ones can be read.
      if (accessPrivileges === 'limited') return { status: 'notShared' };
      throw error;
    }
  },
};
