import { ContactListCard } from '../../components/contacts/ContactListCard';
import { CONTACT_SEARCH } from '../../components/contacts/contactSearch';
import { SearchableListLayout } from '../../components/layout/SearchableListLayout';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { HeroCard } from '../../components/ui/HeroCard';
import { useContactImport } from '../../hooks/contacts/useContactImport';
import { useContacts } from '../../hooks/queries/useContacts';
import { formatCount } from '../../utils/text';
import { ContactDetail } from './ContactDetailScreen';

const NO_CONTACTS = {
  icon: 'contact',
  title: 'No contacts yet',
  message: 'Add parents, guardians and staff by hand, or import them from your address book.',
};
const DETAIL = {
  Component: ContactDetail,
  routeName: 'ContactDetail',
  paramName: 'contactId',
  placeholder: { icon: 'contact', title: 'A contact’s details appear here' },
};

export function ContactListScreen({ navigation }) {
  const contactsQuery = useContacts();
  const importContact = useContactImport();

  const renderHeader = (contacts) => (
    <HeroCard
      eyebrow="Never included in reports"
      title={contacts.length === 0 ? 'Reach families in one tap' : formatCount(contacts.length, 'contact')}
    >
      <Columns>
        <Button label="New Contact" icon="add" onPress={() => navigation.navigate('ContactForm')} />
        <Button
          variant="hero"
          label="Import"
          accessibleName="Import from address book"
          icon="import"

          onPress={importContact}
        />
      </Columns>
    </HeroCard>
  );
  return (
    <SearchableListLayout
      title="Contacts"
      onBack={navigation.goBack}
      query={contactsQuery}
      search={CONTACT_SEARCH}
      detail={DETAIL}
      emptyState={NO_CONTACTS}
      renderHeader={renderHeader}
      renderCard={(contact, cardProps) => <ContactListCard contact={contact} {...cardProps} />}
    />
  );
}
