import { COLLECTION_LABELS } from '../../services/store/storageFormat';
import { DataTable } from '../ui/DataTable';
import { HeroCard } from '../ui/HeroCard';
import { Panel } from '../ui/Panel';
import { Typography } from '../ui/Typography';
import { formatBackupTime } from './formatBackupTime';

const ROW_LABELS = { ...COLLECTION_LABELS, images: 'images' };
const PREVIEW_LABELS = { addedCount: 'Add', updatedCount: 'Update', skippedCount: 'Skip' };
const RESULT_LABELS = { addedCount: 'Added', updatedCount: 'Updated', skippedCount: 'Skipped' };

// Narrower than the default, so that all three columns fit on a 360 dp phone.
const LABEL_WIDTH_DP = 90;

const formatNumber = (number) => number.toLocaleString('en-US');

const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

const listColumns = (isImported) =>
  Object.entries(isImported ? RESULT_LABELS : PREVIEW_LABELS).map(([key, label]) => ({
    key,
    label,
    abbreviation: label,
  }));

/** `summary` is a result of previewImport, or of importBackup if `isImported`. */
export function ImportTotalsCard({ title, backup, summary, isImported }) {
  const figures = listColumns(isImported).map(({ key, label }) => ({
    label,
    value: formatNumber(summary.totals[key]),
  }));
  return <HeroCard eyebrow={`Backup of ${formatBackupTime(backup.createdAt)}`} title={title} figures={figures} />;
}

export function ImportCountsPanel({ summary, isImported }) {
  const columns = listColumns(isImported);
  const rows = Object.entries(summary.counts)
    .filter(([, counts]) => columns.some((column) => counts[column.key] > 0))
    .map(([key, counts]) => ({
      key,
      label: capitalizeText(ROW_LABELS[key]),
      cells: columns.map((column) => formatNumber(counts[column.key])),
    }));
  if (rows.length === 0) return null;

  return (
    <Panel title="Records">
      <DataTable label="Records" rowHeading="Kind" labelWidth={LABEL_WIDTH_DP} columns={columns} rows={rows} />
      <Typography variant="small" color="muted">
        A record is skipped when this device has the same or a newer version of it. An import deletes no record.
      </Typography>
    </Panel>
  );
}
