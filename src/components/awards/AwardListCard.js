import { formatLongDate } from '../../models/localDate';
import { joinParts } from '../../utils/text';
import { ListCard } from '../ui/ListCard';
import { AwardAvatar } from './AwardAvatar';

/** Names the owner only if `award` has one attached, as the items of listAwards do. */
export function AwardListCard({ award, ...cardProps }) {
  return (
    <ListCard
      title={award.title}
      subtitle={joinParts(award.owner?.name, formatLongDate(award.date))}
      leading={<AwardAvatar award={award} />}
      accentColor="ball"
      {...cardProps}
    />
  );
}
