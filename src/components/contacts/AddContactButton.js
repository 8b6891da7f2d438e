import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useContactImport } from '../../hooks/contacts/useContactImport';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { linkContact } from '../../services/contactLinkService';
import { listContacts } from '../../services/contactService';
import { Button } from '../ui/Button';
import { ContactPickerDialog } from './ContactPickerDialog';

/** Offers to add a new, imported or existing contact to `owner`, which already has `linkedContacts`. */
export function AddContactButton({ owner, linkedContacts }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { showDialog, showMenu } = useDialogs();
  const ownerRef = { ownerType: owner.ownerType, ownerId: owner.ownerId };
  const importContact = useContactImport(ownerRef);

  async function linkExistingContact(contacts) {
    const contactId = await showDialog(ContactPickerDialog, { title: `Link to ${owner.name}`, contacts });
    if (contactId) await linkContact(context, { ...ownerRef, contactId });
  }

  const [openMenu] = useAsyncAction(async () => {
    const linkedIds = new Set(linkedContacts.map((contact) => contact.id));
    const otherContacts = (await listContacts(context)).filter((contact) => !linkedIds.has(contact.id));
    await showMenu({
      title: 'Add contact',
      items: [
        { icon: 'add', label: 'New Contact', onSelect: () => navigation.navigate('ContactForm', { ownerRef }) },
        { icon: 'import', label: 'Import from address book', onSelect: importContact },
        otherContacts.length > 0 && {
          icon: 'link',
          label: 'Link existing contact',
          onSelect: () => linkExistingContact(otherContacts),
        },
      ],
    });
  });

  return (
    <Button
      variant="plain"
      icon="add"
      label="Add"
      accessibleName="Add contact"

      onPress={openMenu}
    />
  );
}
