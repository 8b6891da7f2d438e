import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { HeroSurface } from '../../../components/ui/HeroCard';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { FONT_FAMILY } from '../../../config/fontFamilies';
import { useLiveValue } from '../../../context/LiveStateContext';
import { useClockTick } from '../../../hooks/live/useElapsedSec';
import { useLiveRegion } from '../../../hooks/useScreenReader';
import { formatPeriod, formatTimeLeft } from '../../../models/gameFormat';
import { getClockOriginMs, getElapsedSec } from '../../../models/live/gameClock';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../../styles/tokens';

function SideScore({ name, scoreField }) {
  const styles = useStyles();
  const goals = useLiveValue(({ score }) => score[scoreField]);
  const label = `${name} score: ${goals}`;

  useLiveRegion(label);

  return (
    <View accessible role="status" aria-live="polite" aria-label={label} style={styles.side}>
      <Typography
        variant="eyebrow"
        color="onHeroMuted"
        isCentered
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.name}
      >
        {name}
      </Typography>
      <Typography variant="score" color="onHero" isCentered allowFontScaling={false} style={styles.score}>
        {goals}
      </Typography>
    </View>
  );
}

function useTimeLeft() {
  const sessionId = useLiveValue(({ session }) => session.id);
  const originMs = useLiveValue(({ session }) => getClockOriginMs(session));
  const nowMs = useClockTick(sessionId, originMs);
  return useLiveValue(({ session }) => formatTimeLeft(session, session.currentPeriod, getElapsedSec(session, nowMs)));
}

function GameClock({ onPress, onLongPress }) {
  const styles = useStyles();
  const timeLeft = useTimeLeft();
  const period = useLiveValue(({ session }) => formatPeriod(session, session.currentPeriod));
  const isRunning = useLiveValue(({ session }) => session.state === 'running');
  const stoppedControl = timeLeft === '0:00' ? { verb: 'Set', icon: 'clock' } : { verb: 'Start', icon: 'play' };
  const { verb, icon } = isRunning ? { verb: 'Pause', icon: 'pause' } : stoppedControl;
  return (
    <Touchable
      label={`${verb} clock, ${period} ${timeLeft}`}
      style={styles.clock}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <Typography variant="captionBold" color="onHeroMuted" allowFontScaling={false}>
        {period}
      </Typography>
      <View style={styles.clockRow}>
        <Glyph name={icon} color={isRunning ? 'onHero' : 'ball'} />
        <Typography variant="score" color="onHero" allowFontScaling={false} style={styles.time}>
          {timeLeft}
        </Typography>
      </View>
    </Touchable>
  );
}

export function Scoreboard({ teamLabel, opponentLabel, onBack, onToggleClock, onSetClock, onOpenMenu }) {
  const styles = useStyles();
  return (
    <HeroSurface style={styles.board}>
      <IconButton icon="back" label="Back" color="onHero" onPress={onBack} />
      <SideScore name={teamLabel} scoreField="ourScore" />
      <GameClock onPress={onToggleClock} onLongPress={onSetClock} />
      <SideScore name={opponentLabel} scoreField="theirScore" />
      <IconButton icon="menu" label="Game menu" color="onHero" onPress={onOpenMenu} />
    </HeroSurface>
  );
}

const useStyles = createThemedStyles((palette) => ({
  board: { flexDirection: 'row', alignItems: 'center', height: 68 },
  side: { flex: 1, paddingHorizontal: 2 },
  name: { fontFamily: FONT_FAMILY.numeric, fontSize: 13, letterSpacing: 0.3 },
  score: { lineHeight: 46 },
  clock: {
    width: 118,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.heroEdge,
    backgroundColor: palette.heroTile,
  },
  clockRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { fontSize: 34, lineHeight: 38, fontVariant: ['tabular-nums'] },
}));
