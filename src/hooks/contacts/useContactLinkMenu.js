import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { formatPriority } from '../../models/contactLink';
import { moveContact, promoteContact, swapContacts, unlinkContact } from '../../services/contactLinkService';
import { useAsyncAction } from '../useAsyncAction';

/** Returns `openMenu(index)`, which offers the ways to reorder or unlink `contacts[index]` of `owner`. */
export function useContactLinkMenu({ owner, contacts }) {
  const context = useServiceContext();
  const { requestConfirmation, showMenu } = useDialogs();

  const [openMenu] = useAsyncAction((index) => {
    const contact = contacts[index];
    const nextContact = contacts[index + 1];
    const linkRef = { ownerType: owner.ownerType, ownerId: owner.ownerId, contactId: contact.id };

    function chooseSwapTarget() {
      const items = contacts.map(
        (other, priority) =>
          other !== contact && {
            label: other.name,
            description: formatPriority(priority),
            onSelect: () => swapContacts(context, linkRef, other.id),
          },
      );
      return showMenu({ title: `Swap ${contact.name} with`, items });
    }

    async function confirmUnlink() {
      const promotionText = index === 0 && nextContact ? ` ${nextContact.name} becomes primary.` : '';
      const isConfirmed = await requestConfirmation({
        title: `Unlink from ${owner.name}?`,
        message: `${contact.name} stays in Contacts.${promotionText}`,
        confirmLabel: 'Unlink',
        isDestructive: true,
      });
      if (isConfirmed) await unlinkContact(context, linkRef);
    }

    return showMenu({
      title: contact.name,
      items: [
        index > 0 && { icon: 'primary', label: 'Promote to primary', onSelect: () => promoteContact(context, linkRef) },
        index > 0 && { icon: 'moveUp', label: 'Move up', onSelect: () => moveContact(context, linkRef, -1) },
        nextContact && { icon: 'moveDown', label: 'Move down', onSelect: () => moveContact(context, linkRef, 1) },
        contacts.length > 1 && { icon: 'swap', label: 'Swap with…', onSelect: chooseSwapTarget },
        { icon: 'unlink', label: 'Unlink', isDestructive: true, onSelect: confirmUnlink },
      ],
    });
  });
  return openMenu;
}
