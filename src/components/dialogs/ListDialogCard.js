import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { RecordList } from '../layout/RecordList';
import { DialogCard } from './DialogCard';

const MAX_SHORT_LIST_LENGTH = 10;

export const isLongList = (items) => items.length > MAX_SHORT_LIST_LENGTH;

/** A dialog that lists `items` below `children`: full height and virtualised if `isLong`, else as tall as its rows. */
export function ListDialogCard({ items, renderItem, emptyState, isLong = isLongList(items), children, ...cardProps }) {
  return (
    <DialogCard hasOwnList={isLong} {...cardProps}>
      {children}
      {isLong ? (
        <View style={styles.longList}>
          <RecordList items={items} renderItem={renderItem} emptyState={emptyState} />
        </View>
      ) : (
        <View>
          {items.map((item) => (
            <Fragment key={item.id}>{renderItem(item)}</Fragment>
          ))}
          {items.length === 0 && emptyState}
        </View>
      )}
    </DialogCard>
  );
}

const styles = StyleSheet.create({ longList: { flex: 1, marginHorizontal: -SPACING.lg } });
