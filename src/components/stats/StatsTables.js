import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { buildCareer, buildGameLog, buildStatSheet, moveResultToCaption } from '../../models/season/seasonTables';
import { ColumnKeyButton } from '../ui/ColumnKeyButton';
import { Panel } from '../ui/Panel';
import { PagedTable } from './PagedTable';

function TablePanel({ title, table, ...tableProps }) {
  const isWideLayout = useIsWideLayout();
  const hasGaa = table.columns.some((column) => column.key === 'gaa');
  return (
    <Panel
      title={title}
      subtitle={hasGaa ? 'GAA is per 60 minutes' : 'Tap a heading to sort'}
      action={<ColumnKeyButton tableLabel={title} columns={table.columns} />}
      isCompact
    >
      <PagedTable label={title} table={isWideLayout ? table : moveResultToCaption(table)} {...tableProps} />
    </Panel>
  );
}

/** Renders the field and goalkeeper `tables`. A goalkeeper's own table comes first. */
function TablePanels({ tables, titles, player, ...tableProps }) {
  const tableKeys = player?.position === 'goalkeeper' ? ['goalkeepers', 'field'] : ['field', 'goalkeepers'];
  return tableKeys
    .filter((key) => tables[key])
    .map((key) => <TablePanel key={key} title={titles[key]} table={tables[key]} {...tableProps} />);
}

const STAT_SHEET_TITLES = { field: 'Field players', goalkeepers: 'Goalkeepers' };
const GAME_LOG_TITLES = { field: 'Game log', goalkeepers: 'Game log in goal' };
const CAREER_TITLES = { field: 'Career by season', goalkeepers: 'Career in goal' };

export function StatSheet({ stats }) {
  return (
    <TablePanels tables={buildStatSheet(stats)} titles={STAT_SHEET_TITLES} player={stats.player} rowHeading="Player" />
  );
}

export function GameLog({ stats }) {
  return (
    <TablePanels
      tables={buildGameLog(stats)}
      titles={GAME_LOG_TITLES}
      player={stats.player}
      rowHeading="Game"
      labelWidth={136}
    />
  );
}

export function CareerTables({ stats }) {
  return <TablePanels tables={buildCareer(stats)} titles={CAREER_TITLES} player={stats.player} rowHeading="Season" />;
}
