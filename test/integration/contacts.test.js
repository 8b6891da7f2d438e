import { getOwnerContacts, linkContact, promoteContact, unlinkContact } from '../../src/services/contactLinkService';
import {
  deleteContact,
  getContactDetail,
  listContacts,
  openContactChannel,
  pickDeviceContact,
  saveContact,
} from '../../src/services/contactService';
import { deletePlayer } from '../../src/services/playerService';
import { deleteTeam } from '../../src/services/teamService';
import { GRANT, HAWKS, seedContacts, seedTeamWithContacts } from '../support/contactFactories';
import { createTestContext, dumpRecords, listRecords } from '../support/testContext';

let context;

const listLinkedNames = async (ownerRef) =>
  (await getOwnerContacts(context, ownerRef)).contacts.map(({ name }) => name);

beforeEach(async () => {
  context = createTestContext({ addressBook: { pickContact: jest.fn() }, links: { openUrl: jest.fn() } });
  await seedTeamWithContacts(context);
});

test('promoting makes the former primary the first secondary', async () => {
  await promoteContact(context, { ...GRANT, contactId: 'Cam' });
  expect(await listLinkedNames(GRANT)).toEqual(['Cam', 'Ana', 'Ben']);
});

test('a shared contact has its own priority with each owner', async () => {
  await linkContact(context, { ...HAWKS, contactId: 'Cam' });
  expect((await getContactDetail(context, 'Cam')).owners).toMatchObject([
    { name: 'Miles Grant', priority: 2 },
    { name: 'Riverside Hawks', priority: 0 },
  ]);
});

test('deleting a primary contact promotes the next', async () => {
  await deleteContact(context, 'Ana');
  expect((await getContactDetail(context, 'Ben')).owners).toMatchObject([{ ...GRANT, priority: 0 }]);
});

test('deleting a team keeps its contacts', async () => {
  await seedContacts(context, HAWKS, ['Dee']);
  await deleteTeam(context, HAWKS.ownerId);
  expect(await getContactDetail(context, 'Dee')).toMatchObject({ contact: { name: 'Dee' }, owners: [] });
});

test('an edit changes only the given fields', async () => {
  expect(await saveContact(context, { id: 'Ana', relation: ' Mother ' })).toMatchObject({
    name: 'Ana',
    relation: 'Mother',
    email: 'ana@example.com',
  });
});

test('a new contact for a deleted player is refused and nothing is saved', async () => {
  await deletePlayer(context, GRANT.ownerId);
  await expect(seedContacts(context, GRANT, ['Dee'])).rejects.toThrow('This player no longer exists.');
  expect(await listContacts(context)).toHaveLength(3);
});

test('promoting an unlinked contact is refused', async () => {
  await unlinkContact(context, { ...GRANT, contactId: 'Ben' });
  await expect(promoteContact(context, { ...GRANT, contactId: 'Ben' })).rejects.toThrow('no longer linked');
});

test('links to lost contacts do not keep a new contact from being primary', async () => {
  await context.store.runTransaction(['contacts'], ({ contacts }) =>
    contacts.listAll().forEach(({ id }) => contacts.removeRecord(id)),
  );
  await seedContacts(context, GRANT, ['Dee']);
  expect(await listRecords(context, 'contactLinks')).toMatchObject([{ contactId: 'Dee', priority: 0 }]);
});

test('the contact after a lost primary is shown as primary', async () => {
  await context.store.runTransaction(['contacts'], ({ contacts }) => contacts.removeRecord('Ana'));
  expect((await getContactDetail(context, 'Ben')).owners).toMatchObject([{ priority: 0 }]);
});

test('picking a device contact saves nothing before the review', async () => {
  const contact = { sourceDeviceId: 'device-1', name: 'Dana Lund', phones: [], emails: [] };
  context.device.addressBook.pickContact.mockResolvedValue({ status: 'picked', contact });
  const recordsBefore = await dumpRecords(context);
  expect(await pickDeviceContact(context)).toEqual({ status: 'picked', deviceContact: contact });
  expect(await dumpRecords(context)).toEqual(recordsBefore);
});

test('an address book failure advises manual entry', async () => {
  context.device.addressBook.pickContact.mockRejectedValue(new Error('Native failure'));
  await expect(pickDeviceContact(context)).rejects.toThrow('enter the contact manually');
});

test('a device that cannot call shows the number', async () => {
  context.device.links.openUrl.mockRejectedValue(new Error('Unable to open URL'));
  await expect(openContactChannel(context, { phone: '555-0143' }, 'call')).rejects.toThrow(
    'No app on this device can call 555-0143.',
  );
});
