import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/queries/useSetting';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatDuration } from '../../models/gameFormat';
import { CARD_LABELS, DEFAULT_CARD_LENGTHS_SEC } from '../../models/live/penalties';
import { SPACING } from '../../styles/tokens';
import { DialogCard } from '../dialogs/DialogCard';
import { IconButton } from '../ui/Button';
import { PadButton } from './PadButton';

const STEP_SEC = 30;
const CARD_TONES = { green: 'success', yellow: 'warning', red: 'danger' };

/** Closes with `{ detail, durationSec }`. A changed length is remembered for later cards. */
export function CardDialog({ title, onClose }) {
  const { value: lengthsSec, saveValue } = useSetting('cardLengthsSec', DEFAULT_CARD_LENGTHS_SEC);
  const [changeLength] = useAsyncAction((color, deltaSec) =>
    saveValue({ ...lengthsSec, [color]: lengthsSec[color] + deltaSec }),
  );

  return (
    <DialogCard title={title} message="Use − and + to match your rule book." onCancel={onClose}>
      {Object.entries(CARD_LABELS).map(([color, label]) => (
        <View key={color} style={styles.row}>
          <PadButton
            tone={CARD_TONES[color]}
            label={`${label} ${formatDuration(lengthsSec[color])}`}
            onPress={() => onClose({ detail: label, durationSec: lengthsSec[color] })}
          />
          <IconButton
            isOutlined
            icon="subtract"
            label={`Shorten ${label.toLowerCase()}`}
            disabled={lengthsSec[color] < STEP_SEC}
            onPress={() => changeLength(color, -STEP_SEC)}
          />
          <IconButton
            isOutlined
            icon="add"
            label={`Lengthen ${label.toLowerCase()}`}
            onPress={() => changeLength(color, STEP_SEC)}
          />
        </View>
      ))}
    </DialogCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', minHeight: 56, gap: SPACING.sm } });
