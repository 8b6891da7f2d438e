import { useNavigation } from '@react-navigation/native';
import { useOwnerAwards } from '../../hooks/queries/useAwards';
import { QueryBoundary } from '../layout/QueryBoundary';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { AwardListCard } from './AwardListCard';

function AwardsPanel({ owner, awards }) {
  const navigation = useNavigation();
  const { ownerType, ownerId, deleted } = owner;
  if (deleted && awards.length === 0) return null;

  const openForm = () => navigation.navigate('AwardForm', { ownerRef: { ownerType, ownerId } });
  return (
    <Panel
      title="Awards"
      subtitle={awards.length === 0 && 'Add a trophy or a title, with its photos.'}
      action={
        !deleted && <Button variant="plain" icon="add" label="Add" accessibleName="Add award" onPress={openForm} />
      }
    >
      {awards.map((award) => (
        <AwardListCard
          key={award.id}
          award={award}
          onPress={() => navigation.navigate('AwardDetail', { awardId: award.id })}
        />
      ))}
    </Panel>
  );
}

/** The awards of a player or a team, newest first. */
export function AwardsSection({ ownerType, ownerId }) {
  const awardsQuery = useOwnerAwards({ ownerType, ownerId });
  return <QueryBoundary query={awardsQuery}>{(data) => <AwardsPanel {...data} />}</QueryBoundary>;
}
