import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { pickDeviceContact } from '../../services/contactService';
import { useAsyncAction } from '../useAsyncAction';

const ACCESS_PROMPTS = {
  denied: { title: 'No contacts access', message: 'Allow contacts access in Settings or enter manually.' },
  notShared: {
    title: 'That contact is not shared',
    message: 'Creasebook can read only the contacts you selected for it. Add this one in Settings or enter manually.',
  },
};

/**
 * Returns `importContact()`, which opens the address book and then the review form. If `ownerRef` is given, saving the
 * form also links the contact to it.
 */
export function useContactImport(ownerRef) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();

  const [importContact] = useAsyncAction(async () => {
    const { status, deviceContact, contactId } = await pickDeviceContact(context);
    if (status === 'cancelled') return;
    if (status === 'picked') {
      navigation.navigate('ContactForm', { contactId, ownerRef, deviceContact });
      return;
    }
    await showMenu({
      ...ACCESS_PROMPTS[status],
      items: [
        { icon: 'lock', label: 'Open Settings', onSelect: () => context.device.links.openSettings() },
        { icon: 'edit', label: 'Enter manually', onSelect: () => navigation.navigate('ContactForm', { ownerRef }) },
      ],
    });
  });
  return importContact;
}
