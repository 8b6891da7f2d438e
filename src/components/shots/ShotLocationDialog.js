import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { DialogCard } from '../dialogs/DialogCard';
import { ShotLocationPicker } from './ShotLocationPicker';

/** Closes with `{ location }`, where null removes the location of the shot `action`. */
export function ShotLocationDialog({ discipline, action, onClose }) {
  return (
    <DialogCard title="Shot location" message="Tap where the shot came from." onCancel={onClose}>
      <View style={styles.picker}>
        <ShotLocationPicker
          discipline={discipline}
          action={action}
          clearLabel={action.location ? 'Remove location' : null}
          onPick={(location) => onClose({ location })}
          onClear={() => onClose({ location: null })}
        />
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({ picker: { height: 328, gap: SPACING.sm } });
