import { memo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { FieldMessage } from '../../../components/ui/Field';
import { Glyph } from '../../../components/ui/Glyph';
import { Stepper } from '../../../components/ui/Stepper';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { useDialogs } from '../../../context/DialogContext';
import { getLineErrors } from '../../../models/gameForm/formChecks';
import { formatLineCounters } from '../../../models/gameForm/formStats';
import { hasLineEntries, removeLine, setLineFields } from '../../../models/gameForm/formValues';
import { formatPlayerLabel } from '../../../models/player';
import { ROLE_LABELS } from '../../../models/stats';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { SPACING } from '../../../styles/tokens';
import { joinParts } from '../../../utils/text';
import { StatLineFields } from './StatLineFields';

const STEPPER_WIDTH_DP = 162;
/** Beside a stepper on a small phone, such a word would wrap in the middle. */
const LONG_WORD = /[^\s-]{14}/;

function LineupControls({ line, label, isLocked, applyEdit }) {
  const styles = useStyles();
  const { requestConfirmation } = useDialogs();

  async function handleRemove() {
    const prompt = {
      title: `Remove ${label} from this game?`,
      message: 'The stats and notes on this line go with it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (!hasLineEntries(line) || (await requestConfirmation(prompt))) applyEdit(removeLine, line.playerId);
  }

  return (
    <>
      {line.playerId !== null && (
        <Touchable
          role="checkbox"
          aria-checked={line.didNotPlay}
          label={`Did not play, ${label}`}
          style={styles.checkbox}
          onPress={() => applyEdit(setLineFields, line.playerId, { didNotPlay: !line.didNotPlay })}
        >
          <Glyph name={line.didNotPlay ? 'checkboxOn' : 'checkboxOff'} color={line.didNotPlay ? 'link' : 'muted'} />
          <Typography variant="caption" color="muted" isCentered>
            Did not play
          </Typography>
        </Touchable>
      )}
      <IconButton
        icon={isLocked ? 'lock' : 'close'}
        color="muted"
        label={`Remove ${label}`}
        disabled={isLocked}
        onPress={handleRemove}
      />
    </>
  );
}

function describeLine(line) {
  const roleLabel = line.playerId ? ROLE_LABELS[line.role] : 'No player';
  return joinParts(line.didNotPlay && 'Did not play', formatLineCounters(line)) || roleLabel;
}

/** One line of the table, with a stepper for `stat` if given. Pressing the name expands every field of the line. */
export const StatTableRow = memo(function StatTableRow(props) {
  const { line, player, stat, discipline, isLocked, hasLineupControls, hasDivider, isInitiallyExpanded, applyEdit } =
    props;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const label = formatPlayerLabel(player);
  const isTruncated = Boolean(stat) && !isExpanded && LONG_WORD.test(label);

  return (
    <View role="group" aria-label={label} style={[styles.container, hasDivider && styles.divider]}>
      <View style={styles.row}>
        <Touchable
          label={`${label}, ${describeLine(line)}`}
          aria-expanded={isExpanded}
          style={styles.summary}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Glyph name={isExpanded ? 'collapse' : 'expand'} size={20} color="link" />
          <View style={styles.texts}>
            <Typography
              variant="bodyBold"
              color={line.didNotPlay ? 'muted' : 'text'}
              numberOfLines={isTruncated ? 1 : undefined}
            >
              {label}
            </Typography>
            <Typography variant="caption" color="muted">
              {describeLine(line)}
            </Typography>
          </View>
        </Touchable>
        {hasLineupControls && <LineupControls line={line} label={label} isLocked={isLocked} applyEdit={applyEdit} />}
        {stat && !isExpanded && (
          <View style={styles.stepper}>
            <Stepper
              accessibleName={`${stat.label}, ${label}`}
              value={line[stat.key]}
              onChange={(value) => applyEdit(setLineFields, line.playerId, { [stat.key]: value })}
            />
          </View>
        )}
      </View>
      {isExpanded ? (
        <View style={styles.fields}>
          <StatLineFields
            line={line}
            discipline={discipline}
            isLocked={isLocked}
            isTeamLine={!player}
            applyEdit={applyEdit}
          />
        </View>
      ) : (
        <FieldMessage error={Object.values(getLineErrors(line))[0]} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  container: { paddingVertical: SPACING.xs },
  divider: { borderTopWidth: 1, borderTopColor: palette.edge },
  // Top alignment keeps a stepper in place when its tap lengthens the summary.
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: -SPACING.xs },
  texts: { flex: 1 },
  checkbox: { maxWidth: 76, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xs },
  stepper: { width: STEPPER_WIDTH_DP },
  fields: { paddingVertical: SPACING.sm },
}));
