import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { filterBySearch } from '../../utils/text';
import { DialogCard } from '../dialogs/DialogCard';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { ContactListCard } from './ContactListCard';
import { CONTACT_SEARCH } from './contactSearch';

/** Lets the user choose one of `contacts`, which are items of listContacts. Closes with its id. */
export function ContactPickerDialog({ title, contacts, onClose }) {
  const [searchText, setSearchText] = useState('');
  const { label, placeholder, getText, emptyState } = CONTACT_SEARCH;
  return (
    <DialogCard title={title} hasOwnList onCancel={onClose}>
      <SearchField label={label} placeholder={placeholder} value={searchText} onChange={setSearchText} />
      <FlashList
        data={filterBySearch(contacts, searchText, getText)}
        keyExtractor={(contact) => contact.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState {...emptyState} />}
        renderItem={({ item: contact }) => (
          <View style={styles.item}>
            <ContactListCard contact={contact} onPress={() => onClose(contact.id)} />
          </View>
        )}
      />
    </DialogCard>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.sm } });
