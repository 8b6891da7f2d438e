import { View } from 'react-native';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { FormScrollView } from '../layout/FormScrollView';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Typography } from '../ui/Typography';

/**
 * The frame of every dialog. `confirmButton` is rendered beside the cancel button, which `cancelLabel={null}` omits.
 * With `hasOwnList` the card takes the full height and `children` do their own scrolling.
 */
export function DialogCard({
  title,
  message,
  cancelLabel = 'Cancel',
  onCancel,
  confirmButton,
  hasOwnList = false,
  children,
}) {
  const styles = useStyles();
  const focusProps = useInitialFocus();
  const content = (
    <>
      {Boolean(message) && <Typography color="muted">{message}</Typography>}
      {children}
    </>
  );
  return (
    <View role="dialog" aria-modal aria-label={title} style={[styles.card, hasOwnList && styles.fullHeight]}>
      <Typography role="heading" aria-level={1} variant="title" {...focusProps}>
        {title}
      </Typography>
      {hasOwnList ? (
        content
      ) : (
        <FormScrollView
          alwaysBounceVertical={false}
          persistentScrollbar

          contentContainerStyle={styles.body}
        >
          {content}
        </FormScrollView>
      )}
      <Columns>
        {cancelLabel && <Button variant="secondary" label={cancelLabel} onPress={onCancel} />}
        {confirmButton}
      </Columns>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  fullHeight: { flexGrow: 1, maxHeight: 760 },
  body: { gap: SPACING.md },
}));
