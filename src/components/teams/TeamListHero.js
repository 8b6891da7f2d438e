import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';

/** `teams` is the result of listTeamsWithRosters. */
export function TeamListHero({ teams }) {
  const navigation = useNavigation();
  const figures = [
    { label: 'Seasons', value: new Set(teams.map((team) => team.season).filter(Boolean)).size },
    { label: 'Players', value: new Set(teams.flatMap((team) => team.roster.map((player) => player.id))).size },
  ];
  const heroProps =
    teams.length > 0 ? { title: formatCount(teams.length, 'team'), figures } : { title: 'Start with your team' };
  return (
    <HeroCard eyebrow="Rosters and seasons" {...heroProps}>
      <Button label="New Team" icon="add" onPress={() => navigation.navigate('TeamForm', { opensDetail: true })} />
    </HeroCard>
  );
}
