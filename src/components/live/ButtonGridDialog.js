import { StyleSheet } from 'react-native';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';

/** Large buttons for `options` (`{ value, label }`). One tap closes the dialog with that value. */
export function ButtonGridDialog({ title, options, onClose }) {
  return (
    <DialogCard title={title} onCancel={onClose}>
      <Columns>
        {options.map(({ value, label }) => (
          <Button key={label} variant="tinted" label={label} style={styles.button} onPress={() => onClose(value)} />
        ))}
      </Columns>
    </DialogCard>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 56 } });
