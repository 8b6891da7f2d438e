const SAMPLE_CONTACT = {
  sourceDeviceId: 'preview-contact',
  name: 'Dana Lund',
  phones: ['(202) 555-0143', '(202) 555-0178'],
  emails: ['dana.lund@example.com'],
};

/** A confirm box stands in for the permission prompt, and the picker always returns one sample contact. */
export const browserAddressBook = {
  async pickContact() {
    const isGranted = window.confirm('Allow Creasebook to access your contacts?');
    return isGranted ? { status: 'picked', contact: SAMPLE_CONTACT } : { status: 'denied' };
  },
};
