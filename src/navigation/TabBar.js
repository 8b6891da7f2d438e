import { View } from 'react-native';
import { Glyph } from '../components/ui/Glyph';
import { Touchable } from '../components/ui/Touchable';
import { Typography } from '../components/ui/Typography';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADIUS, SPACING } from '../styles/tokens';
import { TAB_ROUTES } from './routeRegistry';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            label={name}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Glyph name={TAB_ROUTES[name].icon} size={24} color={color} />
            </View>
            <Typography variant="captionBold" color={color} maxFontSizeMultiplier={1.5}>
              {name}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.edge,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, maxWidth: 140, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: {
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selectedIcon: { backgroundColor: palette.infoSurface },
}));
