import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { addressBook } from '../../src/device/addressBook';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', EMAILS: 'emails' },
  requestPermissionsAsync: jest.fn(),
}));

function mockAccess(accessPrivileges) {
  requestPermissionsAsync.mockResolvedValue({ granted: accessPrivileges !== 'none', accessPrivileges });
}

/** Like the library, getDetails returns only the requested fields. */
function mockPickedContact(details) {
  const getDetails = async (fields) => Object.fromEntries(fields.map((field) => [field, details[field]]));
  Contact.presentPicker.mockResolvedValue({ id: 'device-1', getDetails });
}

function mockUnreadableContact() {
  Contact.presentPicker.mockResolvedValue({
    id: 'device-1',
    getDetails: () => Promise.reject(new Error('Contact not found')),
  });
}

beforeEach(() => {
  Contact.presentPicker.mockReset();
  mockAccess('all');
});

test('a picked contact has its name, numbers and email addresses', async () => {
  mockPickedContact({
    fullName: 'Dana Lund',
    phones: [{ label: 'mobile', number: '555-0143' }, { label: 'fax' }, { label: 'home', number: '555-0178' }],
    emails: [{ label: 'home', address: 'dana@example.com' }],
  });
  expect(await addressBook.pickContact()).toEqual({
    status: 'picked',
    contact: {
      sourceDeviceId: 'device-1',
      name: 'Dana Lund',
      phones: ['555-0143', '555-0178'],
      emails: ['dana@example.com'],
    },
  });
});

test('absent details become empty values', async () => {
  mockPickedContact({ fullName: null });
  expect((await addressBook.pickContact()).contact).toMatchObject({ name: '', phones: [], emails: [] });
});

test('a denied permission does not open the picker', async () => {
  mockAccess('none');
  expect(await addressBook.pickContact()).toEqual({ status: 'denied' });
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test('closing the picker is a cancellation', async () => {
  Contact.presentPicker.mockResolvedValue(null);
  expect(await addressBook.pickContact()).toEqual({ status: 'cancelled' });
});

test('limited access reads a shared contact', async () => {
  mockAccess('limited');
  mockPickedContact({ fullName: 'Dana Lund' });
  expect(await addressBook.pickContact()).toMatchObject({ status: 'picked', contact: { name: 'Dana Lund' } });
});

test('limited access reports a contact that is not shared', async () => {
  mockAccess('limited');
  mockUnreadableContact();
  expect(await addressBook.pickContact()).toEqual({ status: 'notShared' });
});

test('a read failure with full access rejects', async () => {
  mockUnreadableContact();
  await expect(addressBook.pickContact()).rejects.toThrow('Contact not found');
});
