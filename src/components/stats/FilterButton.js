import { useState } from 'react';
import { View } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { filterBySearch } from '../../utils/text';
import { isLongList, ListDialogCard } from '../dialogs/ListDialogCard';
import { EmptyState } from '../ui/EmptyState';
import { Glyph } from '../ui/Glyph';
import { SearchField } from '../ui/SearchField';
import { RadioRow } from '../ui/ToggleRows';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

function FilterDialog({ label, options, value, onClose }) {
  const [searchText, setSearchText] = useState('');
  const isLong = isLongList(options);
  const items = filterBySearch(options, searchText, (option) => option.label).map((option) => ({
    ...option,
    id: JSON.stringify(option.value),
  }));
  return (
    <ListDialogCard
      title={label}
      isLong={isLong}
      items={items}
      renderItem={(item) => (
        <RadioRow label={item.label} isSelected={item.value === value} onPress={() => onClose(item)} />
      )}
      emptyState={<EmptyState icon="search" title="Nothing matches" message="Try fewer letters." />}
      onCancel={onClose}
    >
      {isLong && <SearchField label="Search" placeholder="Search" value={searchText} onChange={setSearchText} />}
    </ListDialogCard>
  );
}

/** Shows the chosen one of `options` (`{ value, label, shortLabel }`) in little space, and opens the list of them. */
export function FilterButton({ label, options, value, onChange }) {
  const styles = useStyles();
  const { showDialog } = useDialogs();
  const selectedOption = options.find((option) => option.value === value);

  async function chooseOption() {
    const option = await showDialog(FilterDialog, { label, options, value });
    if (option) onChange(option.value);
  }

  return (
    <Touchable label={`${label}: ${selectedOption.label}`} style={styles.button} onPress={chooseOption}>
      <View style={styles.header}>
        <Typography variant="caption" color="muted">
          {label}
        </Typography>
        <Glyph name="expand" size={16} color="muted" />
      </View>
      <Typography variant="smallBold" color={value === null ? 'text' : 'link'} numberOfLines={1}>
        {selectedOption.shortLabel || selectedOption.label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.inputEdge,
    backgroundColor: palette.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
