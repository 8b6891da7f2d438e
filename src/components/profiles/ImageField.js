import { StyleSheet, View } from 'react-native';
import { useImagePicker } from '../../hooks/useImagePicker';
import { SPACING } from '../../styles/tokens';
import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';

/** A form's one optional image. `value` is its name or null, and `noun` (photo or logo) names the buttons. */
export function ImageField({ noun, format, value, onChange }) {
  const label = `${value ? 'Change' : 'Add'} ${noun}`;
  const [openPicker, isPicking] = useImagePicker({ title: label, format, onPicked: onChange });
  return (
    <View style={styles.row}>
      {value && <Avatar imageName={value} size={72} />}
      <Button
        variant="secondary"
        icon="camera"
        label={label}
        isBusy={isPicking}
        style={styles.button}
        onPress={openPicker}
      />
      {value && <IconButton icon="delete" label={`Remove ${noun}`} isOutlined onPress={() => onChange(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flex: 1 },
});
