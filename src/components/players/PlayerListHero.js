import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { HeroCard } from '../ui/HeroCard';

const POSITIONS_BY_UNIT = {
  Offense: ['attack', 'midfield', 'faceoff'],
  Defense: ['defense', 'lsm'],
  Goalies: ['goalkeeper'],
};

export function PlayerListHero({ players }) {
  const navigation = useNavigation();
  const figures = Object.entries(POSITIONS_BY_UNIT).map(([label, positions]) => ({
    label,
    value: players.filter((player) => positions.includes(player.position)).length,
  }));
  return (
    <HeroCard
      eyebrow="Profiles and careers"
      title={players.length > 0 ? formatCount(players.length, 'player') : 'Start with a player'}
      figures={figures.some((figure) => figure.value > 0) ? figures : []}
    >
      <Columns>
        <Button label="New Player" icon="add" onPress={() => navigation.navigate('PlayerForm')} />
        <Button variant="hero" label="Import" icon="paste" onPress={() => navigation.navigate('RosterImport')} />
      </Columns>
    </HeroCard>
  );
}
