import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { CONTENT_MAX_WIDTH_DP, SPACING } from '../../styles/tokens';
import { IconButton } from '../ui/Button';
import { Typography } from '../ui/Typography';

// A longer title is set smaller when it shares the header with buttons.
const MAX_SHORT_TITLE_LENGTH = 16;

/** A screen's or pane's header and body. The back button appears when `onBack` is given. */
export function ScreenFrame({ title, onBack, actions, children }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        <Typography
          role="heading"
          aria-level={1}
          variant={actions && title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
          style={[styles.title, !onBack && styles.titleInset]}
        >
          {title}
        </Typography>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** The bar that keeps a screen's main buttons visible below its scrolling body and above the keyboard. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.xs },
  title: { flex: 1, marginVertical: SPACING.xs, marginRight: SPACING.xs },
  titleInset: { marginLeft: SPACING.md },
  footer: { borderTopWidth: 1, borderTopColor: palette.edge },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
