import { formatFullName } from '../../models/player';
import { getInitials } from '../../utils/text';
import { Avatar } from '../ui/Avatar';

export function PlayerAvatar({ player, size }) {
  return (
    <Avatar text={player.jerseyText || getInitials(formatFullName(player))} imageName={player.photoUri} size={size} />
  );
}
