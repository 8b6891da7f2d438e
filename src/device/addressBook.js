import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export const addressBook = {
  /** Resolves to `{ status }`: denied, cancelled, or picked with `contact` as `{ sourceDeviceId, name, phones, emails }`. */
  async pickContact() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const picked = await Contact.presentPicker();
    if (!picked) return { status: 'cancelled' };

    const { fullName, phones, emails } = await picked.getDetails([
      ContactField.FULL_NAME,
      ContactField.PHONES,
      ContactField.EMAILS,
    ]);
    const contact = {
      sourceDeviceId: picked.id,
      name: fullName ?? '',
      phones: (phones ?? []).map((phone) => phone.number).filter(Boolean),
      emails: (emails ?? []).map((email) => email.address).filter(Boolean),
    };
    return { status: 'picked', contact };
  },
};
