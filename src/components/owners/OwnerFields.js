import { useNavigation } from '@react-navigation/native';
import { usePlayers } from '../../hooks/queries/usePlayers';
import { useTeams } from '../../hooks/queries/useTeams';
import { describeOwner, OWNER_TYPE_LABELS } from '../../models/owner';
import { toOptions } from '../../utils/collections';
import { joinParts } from '../../utils/text';
import { QueryBoundary } from '../layout/QueryBoundary';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';
import { SelectField } from '../ui/SelectField';

const FORM_ROUTE_NAMES = { player: 'PlayerForm', team: 'TeamForm' };

function OwnerSelectField({ ownerType, records, storedOwner, ...fieldProps }) {
  const navigation = useNavigation();
  const label = OWNER_TYPE_LABELS[ownerType];
  const owners = records.map((record) => describeOwner({ ownerType, ownerId: record.id }, record));
  if (storedOwner?.deleted && storedOwner.ownerType === ownerType)
    owners.push({ ...storedOwner, description: 'Deleted' });

  if (owners.length === 0) {
    return (
      <Field label={label} hint={`You have no ${ownerType}s yet.`} error={fieldProps.error}>
        <Button
          variant="tinted"
          icon="add"
          label={`New ${label}`}
          onPress={() => navigation.navigate(FORM_ROUTE_NAMES[ownerType])}
        />
      </Field>
    );
  }
  const options = owners.map((owner) => ({ value: owner.ownerId, label: joinParts(owner.name, owner.description) }));
  return (
    <SelectField
      label={label}
      options={[{ value: null, label: `Choose a ${ownerType}` }, ...options]}
      {...fieldProps}
    />
  );
}

/** Edits `ownerType` and `ownerId` of `form`. The record's `storedOwner` stays selectable after it is deleted. */
export function OwnerFields({ label, form, storedOwner }) {
  const queriesByType = { player: usePlayers(), team: useTeams() };
  const { ownerType } = form.values;

  function changeOwnerType(nextType) {
    if (nextType !== ownerType) form.setFields({ ownerType: nextType, ownerId: null });
  }

  return (
    <>
      <ChoiceChips label={label} options={toOptions(OWNER_TYPE_LABELS)} value={ownerType} onChange={changeOwnerType} />
      <QueryBoundary query={queriesByType[ownerType]}>
        {(records) => (
          <OwnerSelectField
            ownerType={ownerType}
            records={records}
            storedOwner={storedOwner}
            {...form.getFieldProps('ownerId')}
          />
        )}
      </QueryBoundary>
    </>
  );
}
