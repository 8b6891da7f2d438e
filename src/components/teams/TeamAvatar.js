import { getInitials } from '../../utils/text';
import { Avatar } from '../ui/Avatar';

export function TeamAvatar({ team, size }) {
  return <Avatar text={getInitials(team.name)} imageName={team.logoUri} size={size} />;
}
