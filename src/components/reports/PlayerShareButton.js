import { useServiceContext } from '../../context/ServiceContext';
import { useProExports } from '../../hooks/pro/useProExports';
import { sharePlayerSummary } from '../../services/reports/playerSummary';
import { shareStatSheet } from '../../services/reports/statSheet';
import { ExportMenuButton } from './ExportMenuButton';

/** A null `season` shares the whole career. */
export function PlayerShareButton({ playerId, season = null, ...buttonProps }) {
  const context = useServiceContext();
  const proItems = useProExports({ playerId, season });
  const items = [
    {
      icon: 'message',
      label: 'Text summary',
      description: `${season ?? 'The latest season and the career'}, for a chat`,
      onSelect: () => sharePlayerSummary(context, { playerId, season }),
    },
    {
      icon: 'pdf',
      label: 'Stat sheet PDF',
      description: `${season ?? 'Every season'}, game by game`,
      onSelect: () => shareStatSheet(context, { playerId, season }),
    },
    ...proItems,
  ];
  return <ExportMenuButton icon="share" label="Share stats" menuTitle="Share stats" items={items} {...buttonProps} />;
}
