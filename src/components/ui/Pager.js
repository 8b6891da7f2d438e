import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { LiveRegion } from './LiveRegion';
import { Typography } from './Typography';

/** Steps `index` through `count` pages. `text` describes the current one. */
export function Pager({ text, index, count, previousLabel, nextLabel, onChange }) {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="back"
        label={previousLabel}
        isOutlined
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <LiveRegion text={text}>
        <Typography variant="bodyBold">{text}</Typography>
      </LiveRegion>
      <IconButton
        icon="forward"
        label={nextLabel}
        isOutlined
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
