import { useServiceContext } from '../../context/ServiceContext';
import { sharePlayerSummary } from '../../services/reports/playerSummary';
import { shareStatSheet } from '../../services/reports/statSheet';
import { ExportMenuButton } from './ExportMenuButton';

export function PlayerShareButton({ playerId }) {
  const context = useServiceContext();
  const items = [
    {
      icon: 'message',
      label: 'Text summary',
      description: 'The latest season and the career, for a chat',
      onSelect: () => sharePlayerSummary(context, { playerId }),
    },
    {
      icon: 'pdf',
      label: 'Stat sheet PDF',
      description: 'Every season and every game',
      onSelect: () => shareStatSheet(context, { playerId }),
    },
  ];
  return <ExportMenuButton icon="share" label="Share stats" menuTitle="Share stats" items={items} />;
}
