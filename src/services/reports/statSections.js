import { formatJerseyAndName } from '../../models/player';
import { buildCareer, buildStatSheet } from '../../models/season/seasonTables';
import { relabelRows } from './pdfTable';
import { getMainRole } from './reportedStats';

/** Lists the tables of `buildTables(stats)`. A goalkeeper's own report starts with goalkeeping. */
export function listRoleSections(stats, buildTables, { rowHeading, titleSuffix = '', labelsByKey = new Map() }) {
  const { field, goalkeepers } = buildTables(stats);
  const sections = [
    { table: relabelRows(field, labelsByKey), rowHeading, title: `Field${titleSuffix}` },
    { table: relabelRows(goalkeepers, labelsByKey), rowHeading, title: `Goalkeeping${titleSuffix}` },
  ].filter((section) => section.table);
  return stats.player && getMainRole(stats) === 'goalkeeper' ? sections.reverse() : sections;
}

/** The first tables: a player's seasons, or every player's totals. */
export function listTotalSections(stats) {
  if (stats.player) return listRoleSections(stats, buildCareer, { rowHeading: 'Season' });
  const labelsByKey = new Map(
    Object.values(stats.playersById).map((player) => [player.id, formatJerseyAndName(player)]),
  );
  return listRoleSections(stats, buildStatSheet, { rowHeading: 'Player', labelsByKey });
}
