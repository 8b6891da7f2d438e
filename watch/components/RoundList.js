import { FlatList, StyleSheet, View } from 'react-native';
import { Glyph } from '../../src/components/ui/Glyph';
import { Touchable } from '../../src/components/ui/Touchable';
import { Typography } from '../../src/components/ui/Typography';
import { RADIUS, SPACING } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';

// A swipe closes the whole app, so the title doubles as the Back button.
function ListTitle({ title, onBack }) {
  const styles = useStyles();
  return (
    <View style={[styles.title, onBack && styles.backTitle]}>
      {onBack && <Glyph name="back" size={20} color="link" />}
      <Typography
        role="heading"
        aria-level={1}
        variant="smallBold"
        color={onBack ? 'link' : 'text'}
        isCentered
        numberOfLines={onBack ? 2 : undefined}
        maxFontSizeMultiplier={1.2}
        style={[styles.titleText, onBack && styles.backText]}
      >
        {title}
      </Typography>
      {onBack && <Touchable label="Back" onPress={onBack} style={[StyleSheet.absoluteFill, styles.backButton]} />}
    </View>
  );
}

/**
 * A scrolling screen: the title, `children`, the virtualised `items`, each drawn by `renderItem(item)`, and `footer`.
 * Its padding lets the first and the last row scroll clear of the round edge.
 */
export function RoundList({ title, onBack, items, renderItem, footer, isCentered = false, children }) {
  const styles = useStyles();
  return (
    <>
      <FlatList
        data={items}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        initialNumToRender={4}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.item}
        ListHeaderComponent={
          <>
            <ListTitle title={title} onBack={onBack} />
            <View style={styles.rows}>{children}</View>
          </>
        }
      />
      <View style={styles.edgeFade} />
    </>
  );
}

const useStyles = createRoundStyles(({ palette, scale, targetSize }) => ({
  content: { paddingTop: 10 * scale, paddingHorizontal: 17 * scale, paddingBottom: 44 * scale },
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: 14 * scale },
  title: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: 116 * scale,
    paddingTop: 10 * scale,
    paddingBottom: SPACING.xs,
  },
  backTitle: { minHeight: targetSize },
  titleText: { flexShrink: 1 },
  backText: { marginRight: SPACING.sm },
  backButton: { borderRadius: RADIUS.pill },
  rows: { gap: SPACING.xs },
  // Rows dim as they scroll under the top and bottom of the rim.
  edgeFade: {
    position: 'absolute',
    inset: -1,
    pointerEvents: 'none',
    borderRadius: RADIUS.pill,
    boxShadow: [18, -23]
      .map((offsetDp) => `inset 0 ${offsetDp * scale}px ${12 * scale}px ${-12 * scale}px ${palette.page}`)
      .join(', '),
  },
  item: { paddingTop: SPACING.xs },
}));
