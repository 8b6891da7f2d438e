import fc from 'fast-check';
import { ValidationError } from '../../src/models/errors';
import {
  linkContact,
  moveContact,
  promoteContact,
  swapContacts,
  unlinkContact,
} from '../../src/services/contactLinkService';
import { deleteContact, saveContact } from '../../src/services/contactService';
import { GRANT, HAWKS, seedContacts } from '../support/contactFactories';
import { seedTeam } from '../support/factories';
import { createTestContext, listRecords, restartContext } from '../support/testContext';

const CONTACT_IDS = ['Ana', 'Ben', 'Cam', 'Dee'];
const OWNER_REFS = [GRANT, HAWKS];

const appendId = (ids, id) => [...new Set([...ids, id])];
const removeId = (ids, id) => ids.filter((otherId) => otherId !== id);

function swapIds(ids, firstId, secondId) {
  if (!ids.includes(firstId) || !ids.includes(secondId)) return ids;
  return ids.map((id) => ({ [firstId]: secondId, [secondId]: firstId })[id] ?? id);
}

/** Each operation has its service call, and its expected effect on the owner's ordered contact ids. */
const OPERATIONS = {
  add: {
    callService: (context, { contactId, ...ownerRef }) =>
      saveContact(context, { id: contactId, name: contactId, ownerRef }),
    updateIds: appendId,
  },
  link: { callService: linkContact, updateIds: (ids, id, { isStored }) => (isStored ? appendId(ids, id) : ids) },
  promote: {
    callService: promoteContact,
    updateIds: (ids, id) => (ids.includes(id) ? [id, ...removeId(ids, id)] : ids),
  },
  move: {
    callService: (context, linkRef, { offset }) => moveContact(context, linkRef, offset),
    updateIds: (ids, id, { offset }) => swapIds(ids, id, ids[ids.indexOf(id) + offset]),
  },
  swap: {
    callService: (context, linkRef, { otherId }) => swapContacts(context, linkRef, otherId),
    updateIds: (ids, id, { otherId }) => swapIds(ids, id, otherId),
  },
  unlink: { callService: unlinkContact, updateIds: removeId },
  delete: { callService: (context, { contactId }) => deleteContact(context, contactId), updateIds: removeId },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  ownerRef: fc.constantFrom(...OWNER_REFS),
  contactId: fc.constantFrom(...CONTACT_IDS),
  otherId: fc.constantFrom(...CONTACT_IDS),
  offset: fc.constantFrom(-1, 1),
});

async function runStep(context, expectedIdsByOwner, { name, ownerRef, contactId, ...options }) {
  const { callService, updateIds } = OPERATIONS[name];
  const isStored = (await listRecords(context, 'contacts')).some((contact) => contact.id === contactId);
  await callService(context, { ...ownerRef, contactId }, options).catch((error) => {
    if (!(error instanceof ValidationError)) throw error;
  });
  for (const { ownerId } of name === 'delete' ? OWNER_REFS : [ownerRef]) {
    expectedIdsByOwner[ownerId] = updateIds(expectedIdsByOwner[ownerId], contactId, { ...options, isStored });
  }
}

async function expectPriorities(context, expectedIdsByOwner) {
  const links = await listRecords(context, 'contactLinks');
  for (const [ownerId, expectedIds] of Object.entries(expectedIdsByOwner)) {
    const priorities = links.filter((link) => link.ownerId === ownerId).map((link) => [link.priority, link.contactId]);
    expect(priorities.sort()).toEqual([...expectedIds.entries()]);
  }
}

test('any sequence of operations leaves each owner one primary contact and consecutive secondaries', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const context = createTestContext();
      await seedTeam(context, { playerCount: 1 });
      for (const ownerRef of OWNER_REFS) await seedContacts(context, ownerRef, CONTACT_IDS);
      const expectedIdsByOwner = Object.fromEntries(OWNER_REFS.map(({ ownerId }) => [ownerId, CONTACT_IDS]));

      for (const step of steps) {
        await runStep(context, expectedIdsByOwner, step);
        await expectPriorities(context, expectedIdsByOwner);
      }
      await expectPriorities(restartContext(context), expectedIdsByOwner);
    }),
  );
});
