import { ScrollView, View } from 'react-native';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { CONTENT_MAX_WIDTH_DP, SPACING } from '../../../styles/tokens';

/** A row of tabs that scrolls on a phone and wraps on a tablet. `columns` are `{ key, label }`. */
export function ColumnSelector({ columns, value, onChange }) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const tabList = (
    <View role="tablist" aria-label="Stat to enter" style={[styles.list, isWideLayout && styles.wrapped]}>
      {columns.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === value}
          label={label}
          style={[styles.tab, key === value && styles.selected]}
          onPress={() => onChange(key)}
        >
          <Typography variant="bodyBold" color={key === value ? 'link' : 'muted'}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
  return (
    <View style={styles.container}>
      {isWideLayout ? (
        tabList
      ) : (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          {tabList}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.edge,
  },
  list: { flexDirection: 'row', paddingHorizontal: SPACING.lg },
  wrapped: { flexWrap: 'wrap' },
  tab: { justifyContent: 'center', paddingHorizontal: 10, borderBottomWidth: 3, borderBottomColor: 'transparent' },
  selected: { borderBottomColor: palette.link },
}));
