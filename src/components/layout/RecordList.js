import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';

// By default FlashList anchors the visible rows, which would hide a row inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/** A virtualised list of `items` with ids. `header` scrolls with it, and `emptyState` shows when there are none. */
export function RecordList({ items, renderItem, header, emptyState }) {
  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.sm },
});
