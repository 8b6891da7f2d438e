import { View } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatJerseyAndName, HAND_LABELS, POSITION_LABELS } from '../../models/player';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { IconButton } from '../ui/Button';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { ImportRowDialog } from './ImportRowDialog';

const STATUS_LABELS = {
  new: 'New player',
  joining: 'Saved player, joins the team',
  updated: 'Already here, will be updated',
  unchanged: 'Already here',
  repeated: 'Left out: listed twice',
  excluded: 'Left out',
};

const formatDetails = ({ position, hand }) =>
  joinParts(POSITION_LABELS[position], hand && `Hand: ${HAND_LABELS[hand]}`);

function describeEntry({ row, status, player, conflicts }) {
  if (status === 'skipped') return { title: row.sourceText, description: `Left out: ${row.skipReason}`, warning: '' };
  const title = formatJerseyAndName(row.fields);
  const differsFromSaved = player && (Object.keys(conflicts).length > 0 || formatJerseyAndName(player) !== title);
  const savedText = differsFromSaved ? `Saved as ${joinParts(formatJerseyAndName(player), formatDetails(player))}` : '';
  return {
    title,
    description: joinParts(formatDetails(row.fields), STATUS_LABELS[status]),
    warning: `${row.warning} ${savedText}`.trim(),
  };
}

/** One entry of an import plan. `onChange` gets the changes to its row. */
export function ImportRow({ entry, onChange }) {
  const styles = useStyles();
  const { showDialog } = useDialogs();
  const { title, description, warning } = describeEntry(entry);
  const needsCorrection = ['skipped', 'repeated'].includes(entry.status);
  const isIncluded = !needsCorrection && entry.status !== 'excluded';

  const [correctRow] = useAsyncAction(async () => {
    const changes = await showDialog(ImportRowDialog, { entry });
    if (changes) onChange(changes);
  });

  return (
    <View style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={isIncluded}
        label={`Include ${title}`}
        icon={isIncluded ? 'checkboxOn' : 'checkboxOff'}
        color={isIncluded ? 'link' : 'muted'}
        onPress={needsCorrection ? correctRow : () => onChange({ isExcluded: isIncluded })}
      />
      <Touchable
        label={[`Correct ${title}`, description, warning].filter(Boolean).join(', ')}
        style={styles.body}
        onPress={correctRow}
      >
        <View style={styles.texts}>
          <Typography variant="bodyBold" color={isIncluded ? 'text' : 'muted'} numberOfLines={3}>
            {title}
          </Typography>
          <Typography variant="small" color="muted">
            {description}
          </Typography>
          {warning !== '' && (
            <Typography variant="smallBold" color="warning">
              {warning}
            </Typography>
          )}
        </View>
        <Glyph name="edit" color="muted" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1 },
}));
