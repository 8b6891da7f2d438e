import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Badge } from './Badge';
import { Columns } from './Columns';
import { Typography } from './Typography';

/** The navy surface with the app's mark, a ball inside the crease ring, in its corner. */
export function HeroSurface({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]}>
      <View style={styles.markClip}>
        <View style={styles.ring} />
        <View style={styles.ball} />
      </View>
      {children}
    </View>
  );
}

/** `badges` are `{ label, tone }` and `figures` are `{ label, value }`. `leading` is rendered before the title. */
export function HeroCard({ eyebrow, title, titleVariant = 'title', leading, badges = [], figures = [], children }) {
  const styles = useStyles();
  return (
    <HeroSurface style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          {Boolean(eyebrow) && (
            <Typography variant="eyebrow" color="onHeroMuted">
              {eyebrow}
            </Typography>
          )}
          <View style={styles.titleRow}>
            <Typography variant={titleVariant} color="onHero" style={styles.title}>
              {title}
            </Typography>
            {badges.filter(Boolean).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
      </View>
      {figures.length > 0 && (
        <Columns minWidth={86}>
          {figures.map(({ label, value }) => (
            <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
              <Typography variant="eyebrow" color="onHeroMuted">
                {label}
              </Typography>
              <Typography variant="figure" color="onHero">
                {value}
              </Typography>
            </View>
          ))}
        </Columns>
      )}
      {children}
    </HeroSurface>
  );
}

const useStyles = createThemedStyles((palette) => ({
  surface: { borderRadius: RADIUS.card, backgroundColor: palette.hero },
  markClip: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    top: -78,
    right: -68,
    width: 188,
    height: 188,
    borderRadius: 94,
    borderWidth: 26,
    borderColor: palette.primary,
    opacity: 0.35,
  },
  ball: {
    position: 'absolute',
    top: -18,
    right: -8,
    width: 68,
    height: 68,
    borderRadius: 34,
    backgroundColor: palette.ball,
    opacity: 0.35,
  },
  card: { gap: SPACING.md, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
  title: { flexShrink: 1, maxWidth: '100%' },
  figure: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    paddingLeft: 10,
    paddingRight: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.heroEdge,
    backgroundColor: palette.heroTile,
  },
}));
