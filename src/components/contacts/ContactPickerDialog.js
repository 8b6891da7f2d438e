import { useState } from 'react';
import { filterBySearch } from '../../utils/text';
import { ListDialogCard } from '../dialogs/ListDialogCard';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { ContactListCard } from './ContactListCard';
import { CONTACT_SEARCH } from './contactSearch';

/** Lets the user choose one of `contacts`, which are items of listContacts. Closes with its id. */
export function ContactPickerDialog({ title, contacts, onClose }) {
  const [searchText, setSearchText] = useState('');
  const { label, placeholder, getText, emptyState } = CONTACT_SEARCH;
  return (
    <ListDialogCard
      title={title}
      isLong
      items={filterBySearch(contacts, searchText, getText)}
      renderItem={(contact) => <ContactListCard contact={contact} onPress={() => onClose(contact.id)} />}
      emptyState={<EmptyState {...emptyState} />}
      onCancel={onClose}
    >
      <SearchField label={label} placeholder={placeholder} value={searchText} onChange={setSearchText} />
    </ListDialogCard>
  );
}
