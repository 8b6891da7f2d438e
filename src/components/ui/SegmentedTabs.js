import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_LARGE_TABS_PER_ROW = 3;

/** `options` are `{ value, label }`. */
export function SegmentedTabs({ label, options, value, onChange }) {
  const styles = useStyles();
  const mayWrap = useIsLargeText() && options.length > MAX_LARGE_TABS_PER_ROW;
  return (
    <View role="tablist" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            label={option.label}
            style={[styles.tab, mayWrap && styles.wideTab, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Typography
              variant="bodyBold"
              color={isSelected ? 'onPrimary' : 'text'}

              isCentered
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  // Two to a row on a phone, and four on a tablet.
  wideTab: { flexBasis: 136 },
  selected: { backgroundColor: palette.primary },
}));
