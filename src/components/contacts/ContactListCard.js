import { getInitials, joinParts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/ListCard';

/** `contact` is an item of listContacts. */
export function ContactListCard({ contact, ...cardProps }) {
  return (
    <ListCard
      title={contact.name}
      subtitle={joinParts(contact.relation, contact.ownerNames.join(', ') || contact.phone || contact.email)}
      leading={<Avatar text={getInitials(contact.name)} />}
      {...cardProps}
    />
  );
}
