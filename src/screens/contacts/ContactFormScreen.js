import { ContactFields } from '../../components/contacts/ContactFields';
import { FormFooter } from '../../components/layout/FormFooter';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { useServiceContext } from '../../context/ServiceContext';
import { useContactSnapshot } from '../../hooks/queries/useContacts';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRecordId } from '../../hooks/useRecordId';
import { CONTACT_DEFAULTS } from '../../models/contact';
import { buildImportReview } from '../../models/contactImport';
import { contactInputSchema } from '../../models/schemas/contactSchema';
import { saveContact } from '../../services/contactService';
import { pickChangedFields } from '../../utils/collections';

function getReviewMessage(storedContact) {
  return storedContact
    ? `${storedContact.name} is already in Contacts. Saving updates that contact.`
    : 'Creasebook saves its own copy. Your address book does not change.';
}

function ContactForm({ storedContact, deviceContact, ownerRef }) {
  const context = useServiceContext();
  const id = useRecordId(storedContact?.id);
  const baseline = storedContact ?? CONTACT_DEFAULTS;
  const review = deviceContact && buildImportReview(baseline, deviceContact);
  const form = useForm(contactInputSchema, review?.values ?? baseline);
  const [submitForm, isSaving] = useFormSubmit({
    form,
    // form.changes would omit the imported values, because they are the form's initial values.
    saveChanges: () => saveContact(context, { id, ownerRef, ...pickChangedFields(baseline, form.values) }),
  });

  return (
    <>
      <ScrollBody>
        {review && <Notice message={getReviewMessage(storedContact)} />}
        <Panel>
          <ContactFields form={form} phones={review?.phones} emails={review?.emails} />
        </Panel>
      </ScrollBody>
      <FormFooter error={form.submitError} isBusy={isSaving} onPress={submitForm} />
    </>
  );
}

/** `deviceContact` is an address book entry to review, and `ownerRef` is the player or team to link the contact to. */
export function ContactFormScreen({ navigation, route }) {
  const { contactId, deviceContact, ownerRef } = route.params ?? {};
  const contactQuery = useContactSnapshot(contactId);
  const editorTitle = contactId ? 'Edit Contact' : 'New Contact';
  return (
    <ScreenFrame title={deviceContact ? 'Review contact' : editorTitle} onBack={navigation.goBack}>
      <QueryBoundary query={contactQuery}>
        {(detail) => <ContactForm storedContact={detail?.contact} deviceContact={deviceContact} ownerRef={ownerRef} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}
