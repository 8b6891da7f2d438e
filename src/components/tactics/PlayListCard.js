import { StyleSheet, View } from 'react-native';
import { buildStepDrawing } from '../../drawing/stepDrawing';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { FIELD_TYPES } from '../../models/play/fieldTypes';
import { formatPlaySummary } from '../../models/play/play';
import { isValidPlay } from '../../services/playService';
import { Drawing } from '../ui/Drawing';
import { ListCard } from '../ui/ListCard';

const THUMBNAIL_SIZE = { width: 92, height: 84 };
const SMALL_THUMBNAIL_SIZE = { width: 56, height: 51 };

export function StepThumbnail({ fieldType, step }) {
  const drawing = buildStepDrawing(FIELD_TYPES[fieldType], step);
  const { width, height } = useIsLargeText() ? SMALL_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  return (
    <View style={[styles.thumbnail, { width }]}>
      <Drawing drawing={drawing} style={{ width: (height * drawing.width) / drawing.height }} />
    </View>
  );
}

/** Lists do not validate their records, so each visible card validates its own before drawing it. */
export function PlayListCard({ play, ...cardProps }) {
  if (!isValidPlay(play))
    return <ListCard title={String(play.name)} subtitle="This play is damaged" accentColor="danger" {...cardProps} />;
  return (
    <ListCard
      title={play.name}
      subtitle={formatPlaySummary(play)}
      leading={<StepThumbnail fieldType={play.fieldType} step={play.steps[0]} />}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { alignItems: 'center', marginVertical: -4 } });
