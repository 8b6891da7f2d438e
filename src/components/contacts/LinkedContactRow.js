import { View } from 'react-native';
import { listContactChannels } from '../../models/contactChannel';
import { formatPriority, PRIMARY_PRIORITY } from '../../models/contactLink';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { ChannelButton, ChannelButtons } from './ChannelButtons';

/** The primary contact has a button for each channel, and a secondary one has an icon for its first. */
export function LinkedContactRow({ contact, priority, onPress, onOpenMenu }) {
  const styles = useStyles();
  const isPrimary = priority === PRIMARY_PRIORITY;
  const [firstChannel] = listContactChannels(contact);
  const description = [contact.relation, contact.phone || contact.email || 'No phone or email']
    .filter(Boolean)
    .join('\n');

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          label={`${contact.name}, ${formatPriority(priority)}`}
          accessibilityHint={description}
          style={styles.summary}
          onPress={onPress}
        >
          <View style={styles.nameRow}>
            <Typography variant="bodyBold" style={styles.name}>
              {contact.name}
            </Typography>
            <Badge label={formatPriority(priority)} tone={isPrimary ? 'success' : 'neutral'} />
          </View>
          <Typography variant="small" color="muted">
            {description}
          </Typography>
        </Touchable>
        {!isPrimary && firstChannel && <ChannelButton contact={contact} channel={firstChannel} />}
        <IconButton icon="menu" label={`Options for ${contact.name}`} onPress={onOpenMenu} />
      </View>
      {isPrimary && <ChannelButtons contact={contact} variant="tinted" />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: palette.edge },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, justifyContent: 'center', gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
  name: { maxWidth: '100%' },
}));
