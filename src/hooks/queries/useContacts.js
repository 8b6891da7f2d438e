import { getOwnerContacts } from '../../services/contactLinkService';
import { getContactDetail, listContacts } from '../../services/contactService';
import { useSnapshotQuery, useStoreQuery } from './useStoreQuery';

export const useContacts = () => useStoreQuery('contacts', listContacts);

export const useOwnerContacts = (ownerRef) => useStoreQuery('ownerContacts', getOwnerContacts, ownerRef);

export const useContactDetail = (contactId) => useStoreQuery('contactDetail', getContactDetail, contactId);

export const useContactSnapshot = (contactId) => useSnapshotQuery('contactDetail', getContactDetail, contactId);
