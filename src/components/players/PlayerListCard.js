import { formatFullName, formatJerseyAndPosition } from '../../models/player';
import { ListCard } from '../ui/ListCard';
import { PlayerAvatar } from './PlayerAvatar';

export function PlayerListCard({ player, ...cardProps }) {
  return (
    <ListCard
      title={formatFullName(player)}
      subtitle={formatJerseyAndPosition(player)}
      leading={<PlayerAvatar player={player} />}
      {...cardProps}
    />
  );
}
