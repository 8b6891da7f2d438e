import { formatPlayerLabel } from '../../../src/models/player';
import { ChoicePill } from '../../components/ChoicePill';

/** Chooses which of `goalkeepers` is in goal. A `value` of null is an empty net or an untracked goalkeeper. */
export function GoalkeeperPill({ goalkeepers, value, onChange }) {
  if (goalkeepers.length === 0) return null;
  const options = [
    ...goalkeepers.map((player) => ({ value: player.id, label: formatPlayerLabel(player) })),
    { value: null, label: 'Nobody tracked' },
  ];
  return <ChoicePill label="In goal" icon="swap" options={options} value={value} onChange={onChange} />;
}
