import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ChannelButtons } from '../../components/contacts/ChannelButtons';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordActions } from '../../components/layout/RecordActions';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OwnerRow } from '../../components/owners/OwnerRow';
import { Avatar } from '../../components/ui/Avatar';
import { Field } from '../../components/ui/Field';
import { HeroCard } from '../../components/ui/HeroCard';
import { Panel } from '../../components/ui/Panel';
import { Typography } from '../../components/ui/Typography';
import { useServiceContext } from '../../context/ServiceContext';
import { useContactDetail } from '../../hooks/queries/useContacts';
import { formatPriority, PRIMARY_PRIORITY } from '../../models/contactLink';
import { getOwnerKey } from '../../models/owner';
import { deleteContact } from '../../services/contactService';
import { getInitials } from '../../utils/text';

const UNLINKED_MESSAGE = 'Nobody yet. Open a player or a team, and add this contact there.';

function buildDeletePrompt({ contact, owners }) {
  const ownerNames = [...new Set(owners.map((owner) => owner.name))].join(', ');
  const sentences = [
    ownerNames
      ? `This removes the contact from Creasebook and from ${ownerNames}.`
      : 'This removes the contact from Creasebook.',
    owners.some((owner) => owner.priority === PRIMARY_PRIORITY) && 'Where it was primary, the next contact takes over.',
    'Your address book does not change.',
  ];
  return { title: `Delete ${contact.name}?`, message: sentences.filter(Boolean).join(' ') };
}

function ContactValue({ label, value }) {
  return (
    <Field label={label}>
      <Typography selectable color={value ? 'text' : 'muted'}>
        {value || 'Not added'}
      </Typography>
    </Field>
  );
}

function ContactBody({ contact, owners }) {
  return (
    <ScrollBody>
      <HeroCard
        eyebrow={contact.relation}
        title={contact.name}
        leading={<Avatar text={getInitials(contact.name)} size={56} />}
      >
        <ChannelButtons contact={contact} variant="primary" />
      </HeroCard>
      <Panel>
        <ContactValue label="Phone" value={contact.phone} />
        <ContactValue label="Email" value={contact.email} />
      </Panel>
      <Panel title="Linked to" subtitle={owners.length === 0 && UNLINKED_MESSAGE}>
        {owners.length > 0 && (
          <View>
            {owners.map((owner) => (
              <OwnerRow key={getOwnerKey(owner)} owner={owner} descriptionPrefix={formatPriority(owner.priority)} />
            ))}
          </View>
        )}
      </Panel>
    </ScrollBody>
  );
}

/** The detail pane on a tablet, and the body of ContactDetailScreen on a phone. */
export function ContactDetail({ contactId, onBack }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const contactQuery = useContactDetail(contactId);
  const actions = contactQuery.data && !contactQuery.error && (
    <RecordActions
      noun="contact"
      deletePrompt={buildDeletePrompt(contactQuery.data)}
      deleteRecord={() => deleteContact(context, contactId)}
      onEdit={() => navigation.navigate('ContactForm', { contactId })}
      onDeleted={onBack}
    />
  );

  return (
    <ScreenFrame title="Contact" onBack={onBack} actions={actions}>
      <QueryBoundary query={contactQuery} missingTitle="This contact no longer exists">
        {(detail) => <ContactBody {...detail} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function ContactDetailScreen({ navigation, route }) {
  return <ContactDetail contactId={route.params.contactId} onBack={navigation.goBack} />;
}
