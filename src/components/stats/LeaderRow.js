import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function LeaderRow({ row, isSelected, onPress }) {
  const styles = useStyles();
  const isFirst = row.rank === 1;
  return (
    <Touchable
      label={`Rank ${row.rank}, ${row.label}, ${row.text}, ${row.detail}`}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <View style={[styles.rank, isFirst && styles.firstRank]}>
        <Typography variant="smallBold" color={isFirst ? 'onPrimary' : 'neutral'}>
          {row.rank}
        </Typography>
      </View>
      <View style={styles.texts}>
        <Typography variant="bodyBold">{row.label}</Typography>
        <Typography variant="caption" color="muted">
          {row.detail}
        </Typography>
      </View>
      <Typography variant="number" style={styles.value}>
        {row.text}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.card,
  },
  selected: { borderColor: palette.link },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.neutralSurface,
  },
  firstRank: { backgroundColor: palette.primary },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
