import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CONTENT_MAX_WIDTH_DP, SPACING } from '../../styles/tokens';
import { KEYBOARD_SCROLL_PROPS } from './FormScrollView';

// By default FlashList anchors the visible rows, which would hide a row inserted at the top.
export const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/** A virtualised list of `items` with ids. `header` scrolls with it, and `emptyState` shows when there are none. */
export function RecordList({ items, renderItem, header, emptyState }) {
  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={getItemId}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH_DP },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.sm },
});
