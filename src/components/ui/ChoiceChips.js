import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Field } from './Field';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** One choice among `options` (`{ value, label }`). With `isOptional`, pressing the selected chip clears it to null. */
export function ChoiceChips({ label, options, value, onChange, isOptional = false, disabled = false, error, hint }) {
  const styles = useStyles();
  return (
    <Field label={label} error={error} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              disabled={disabled}
              style={[styles.chip, isSelected && styles.selected]}
              onPress={() => onChange(isOptional && isSelected ? null : option.value)}
            >
              <Typography variant="smallBold" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.page,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
