import { useNavigation } from '@react-navigation/native';
import { useContactLinkMenu } from '../../hooks/contacts/useContactLinkMenu';
import { useOwnerContacts } from '../../hooks/queries/useContacts';
import { QueryBoundary } from '../layout/QueryBoundary';
import { Panel } from '../ui/Panel';
import { AddContactButton } from './AddContactButton';
import { LinkedContactRow } from './LinkedContactRow';

const EMPTY_MESSAGES = {
  player: 'Add a parent or guardian to reach in one tap.',
  team: 'Add a coach or manager to reach in one tap.',
};

function ContactsPanel({ owner, contacts }) {
  const navigation = useNavigation();
  const openMenu = useContactLinkMenu({ owner, contacts });
  return (
    <Panel
      title="Contacts"
      subtitle={contacts.length === 0 && EMPTY_MESSAGES[owner.ownerType]}
      action={<AddContactButton owner={owner} linkedContacts={contacts} />}
    >
      {contacts.map((contact, index) => (
        <LinkedContactRow
          key={contact.id}
          contact={contact}
          priority={index}
          onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
          onOpenMenu={() => openMenu(index)}
        />
      ))}
    </Panel>
  );
}

/** The ordered contacts of a player or a team. Renders nothing for a deleted one. */
export function ContactsSection({ ownerType, ownerId }) {
  const contactsQuery = useOwnerContacts({ ownerType, ownerId });
  return (
    <QueryBoundary query={contactsQuery}>{(data) => !data.owner.deleted && <ContactsPanel {...data} />}</QueryBoundary>
  );
}
