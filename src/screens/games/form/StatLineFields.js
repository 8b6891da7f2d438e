import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Stepper } from '../../../components/ui/Stepper';
import { TextField } from '../../../components/ui/TextField';
import { CheckboxRow } from '../../../components/ui/ToggleRows';
import { getLineErrors } from '../../../models/gameForm/formChecks';
import { partitionStats } from '../../../models/gameForm/formStats';
import { setLineFields } from '../../../models/gameForm/formValues';
import { getStatLineHints } from '../../../models/statLine';
import { ROLE_LABELS } from '../../../models/stats';
import { SPACING } from '../../../styles/tokens';
import { toOptions } from '../../../utils/collections';

/** Every field of one line: its role's counters, the others on request, Did not play and notes. */
export function StatLineFields({ line, discipline, isLocked, isTeamLine = false, applyEdit }) {
  const [showsAllStats, setShowsAllStats] = useState(false);
  // An edited counter stays visible when it returns to 0.
  const [editedKeys, setEditedKeys] = useState({});
  const errors = getLineErrors(line);
  const hints = getStatLineHints(line);
  const { primaryStats, secondaryStats } = partitionStats(line.role, discipline);
  const visibleSecondaryStats = secondaryStats.filter(
    ({ key }) => showsAllStats || line[key] > 0 || key in errors || key in editedKeys,
  );

  const getFieldProps = (key) => ({
    value: line[key],
    onChange(value) {
      setEditedKeys((keys) => ({ ...keys, [key]: true }));
      applyEdit(setLineFields, line.playerId, { [key]: value });
    },
  });

  return (
    <View style={styles.fields}>
      {!isTeamLine && (
        <ChoiceChips label="Role" options={toOptions(ROLE_LABELS)} disabled={isLocked} {...getFieldProps('role')} />
      )}
      {[...primaryStats, ...visibleSecondaryStats].map(({ key, label }) => (
        <Stepper key={key} label={label} error={errors[key]} hint={hints[key]} {...getFieldProps(key)} />
      ))}
      <Button
        variant="plain"
        icon={showsAllStats ? 'collapse' : 'expand'}
        label={showsAllStats ? 'Fewer stats' : 'More stats'}
        onPress={() => setShowsAllStats(!showsAllStats)}
      />
      {!isTeamLine && (
        <CheckboxRow label="Did not play" description={hints.didNotPlay} {...getFieldProps('didNotPlay')} />
      )}
      <TextField
        label={isTeamLine ? 'Notes on the team' : 'Notes on this player’s game'}
        multiline
        {...getFieldProps('notes')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });
