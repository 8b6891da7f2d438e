import { AwardImagesField } from '../../components/awards/AwardImagesField';
import { FormFooter } from '../../components/layout/FormFooter';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OwnerFields } from '../../components/owners/OwnerFields';
import { DateField } from '../../components/ui/DateField';
import { Panel } from '../../components/ui/Panel';
import { TextField } from '../../components/ui/TextField';
import { useServiceContext } from '../../context/ServiceContext';
import { useAwardFormSource } from '../../hooks/queries/useAwards';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRecordId } from '../../hooks/useRecordId';
import { awardInputSchema } from '../../models/schemas/awardSchema';
import { saveAward } from '../../services/awardService';

function AwardForm({ award, owner }) {
  const context = useServiceContext();
  const id = useRecordId(award.id);
  const form = useForm(awardInputSchema, award);
  const [submitForm, isSaving] = useFormSubmit({
    form,
    saveChanges: () => saveAward(context, { id, ...(award.id ? form.changes : form.values) }),
  });

  return (
    <>
      <ScrollBody>
        <Panel>
          <TextField
            label="Title"
            placeholder="MVP, league title…"
            autoCapitalize="words"
            {...form.getFieldProps('title')}
          />
          <DateField label="Date" {...form.getFieldProps('date')} />
          <OwnerFields label="Awarded to" form={form} storedOwner={owner} />
          <TextField label="Notes" multiline {...form.getFieldProps('notes')} />
        </Panel>
        <AwardImagesField {...form.getFieldProps('imageUris')} />
      </ScrollBody>
      <FormFooter error={form.submitError} isBusy={isSaving} onPress={submitForm} />
    </>
  );
}

/** `ownerRef` preselects the player or team of a new award. */
export function AwardFormScreen({ navigation, route }) {
  const { awardId, ownerRef } = route.params ?? {};
  const awardQuery = useAwardFormSource({ awardId, ownerRef });
  return (
    <ScreenFrame title={awardId ? 'Edit Award' : 'New Award'} onBack={navigation.goBack}>
      <QueryBoundary query={awardQuery} missingTitle="This award no longer exists">
        {(source) => <AwardForm {...source} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}
