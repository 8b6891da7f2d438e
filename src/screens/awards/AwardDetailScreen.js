import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TrophyAvatar } from '../../components/awards/AwardAvatar';
import { ImageGrid } from '../../components/awards/ImageGrid';
import { StoredImage } from '../../components/awards/StoredImage';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordActions } from '../../components/layout/RecordActions';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OwnerRow } from '../../components/owners/OwnerRow';
import { HeroCard } from '../../components/ui/HeroCard';
import { Panel } from '../../components/ui/Panel';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { useServiceContext } from '../../context/ServiceContext';
import { useAwardDetail } from '../../hooks/queries/useAwards';
import { formatLongDate } from '../../models/localDate';
import { deleteAward } from '../../services/awardService';
import { formatCount } from '../../utils/text';

function buildDeletePrompt({ title, imageUris }) {
  const imagesText = imageUris.length > 0 ? ` and its ${formatCount(imageUris.length, 'image')}` : '';
  return { title: `Delete ${title}?`, message: `This removes the award${imagesText}. It cannot be undone.` };
}

function AwardBody({ award, owner }) {
  const navigation = useNavigation();
  const imageCount = award.imageUris.length;

  const renderTile = (imageName, index) => (
    <Touchable
      label={`View image ${index + 1} of ${imageCount}`}
      style={StyleSheet.absoluteFill}
      onPress={() =>
        navigation.navigate('AwardImages', { title: award.title, imageNames: award.imageUris, initialIndex: index })
      }
    >
      <StoredImage imageName={imageName} />
    </Touchable>
  );
  return (
    <ScrollBody>
      <HeroCard eyebrow={formatLongDate(award.date)} title={award.title} leading={<TrophyAvatar size={56} />} />
      <Panel isCompact>
        <OwnerRow owner={owner} />
      </Panel>
      {award.notes !== '' && (
        <Panel title="Notes">
          <Typography selectable>{award.notes}</Typography>
        </Panel>
      )}
      {imageCount > 0 && (
        <Panel title="Images">
          <ImageGrid imageNames={award.imageUris} columnCount={Math.min(imageCount, 2)} renderTile={renderTile} />
        </Panel>
      )}
    </ScrollBody>
  );
}

/** The detail pane on a tablet, and the body of AwardDetailScreen on a phone. */
export function AwardDetail({ awardId, onBack }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const awardQuery = useAwardDetail(awardId);
  const actions = awardQuery.data && !awardQuery.error && (
    <RecordActions
      noun="award"
      deletePrompt={buildDeletePrompt(awardQuery.data.award)}
      deleteRecord={() => deleteAward(context, awardId)}
      onEdit={() => navigation.navigate('AwardForm', { awardId })}
      onDeleted={onBack}
    />
  );

  return (
    <ScreenFrame title="Award" onBack={onBack} actions={actions}>
      <QueryBoundary query={awardQuery} missingTitle="This award no longer exists">
        {(detail) => <AwardBody {...detail} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function AwardDetailScreen({ navigation, route }) {
  return <AwardDetail awardId={route.params.awardId} onBack={navigation.goBack} />;
}
