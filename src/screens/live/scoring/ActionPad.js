import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PadButton } from '../../../components/live/PadButton';
import { PAD_BUTTONS } from '../../../models/live/actionPads';
import { SPACING, TOUCH_TARGET_DP } from '../../../styles/tokens';

const PRIMARY_KEYS = ['goal', 'assistedGoal', 'ourGoal'];

function getTone(buttonKey) {
  if (PRIMARY_KEYS.includes(buttonKey)) return 'primary';
  const { action, side } = PAD_BUTTONS[buttonKey];
  return action && !side ? 'info' : 'plain';
}

const ActionKey = memo(function ActionKey({ buttonKey, isChecked, onPress, ...buttonProps }) {
  const switchProps = buttonKey === 'freePosition' && { role: 'switch', 'aria-checked': isChecked };
  const tone = isChecked ? 'warning' : getTone(buttonKey);
  return (
    <PadButton
      label={PAD_BUTTONS[buttonKey].label}
      tone={tone}
      onPress={() => onPress(buttonKey)}
      {...switchProps}
      {...buttonProps}
    />
  );
});

/** Renders `rows` of button keys, which share the available height. */
export function ActionPad({ rows, disabledKeys = [], isFreePosition, textVariant, onPress }) {
  return rows.map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map((buttonKey) => (
        <ActionKey
          key={buttonKey}
          buttonKey={buttonKey}
          textVariant={textVariant}
          disabled={disabledKeys.includes(buttonKey)}
          isChecked={buttonKey === 'freePosition' && isFreePosition}
          onPress={onPress}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', minHeight: TOUCH_TARGET_DP, gap: SPACING.xs },
});
