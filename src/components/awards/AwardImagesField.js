import { StyleSheet } from 'react-native';
import { useImagePicker } from '../../hooks/useImagePicker';
import { SPACING } from '../../styles/tokens';
import { Button, IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { ImageGrid } from './ImageGrid';
import { StoredImage } from './StoredImage';

/** `value` is the award's list of image names. */
export function AwardImagesField({ value, onChange }) {
  const [openPicker, isPicking] = useImagePicker({
    title: 'Add image',
    onPicked: (imageName) => onChange([...value, imageName]),
  });

  const renderTile = (imageName, index) => (
    <>
      <StoredImage imageName={imageName} />
      <IconButton
        icon="delete"
        label={`Remove image ${index + 1}`}
        isOutlined
        style={styles.removeButton}
        onPress={() => onChange(value.filter((otherName) => otherName !== imageName))}
      />
    </>
  );
  return (
    <Panel title="Images">
      {value.length > 0 && <ImageGrid imageNames={value} renderTile={renderTile} />}
      <Button variant="secondary" icon="camera" label="Add image" isBusy={isPicking} onPress={openPicker} />
    </Panel>
  );
}

const styles = StyleSheet.create({ removeButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs } });
