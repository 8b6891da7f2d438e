import { useImportTarget } from '../../hooks/queries/useImportTarget';
import { countPlanEntries, planRosterImport } from '../../models/roster/importPlan';
import { swapNames } from '../../models/roster/rosterNames';
import { isEmptyObject } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { QueryBoundary } from '../layout/QueryBoundary';
import { RecordList } from '../layout/RecordList';
import { ScreenFooter } from '../layout/ScreenFrame';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/ToggleRows';
import { ImportRow } from './ImportRow';

function ReviewHeader({ plan, team, review, onChange }) {
  const figures = [
    { label: 'New', value: countPlanEntries(plan, 'new') },
    { label: 'Matched', value: countPlanEntries(plan, 'joining', 'updated', 'unchanged') },
    { label: 'Left out', value: countPlanEntries(plan, 'skipped', 'repeated', 'excluded') },
  ];
  const conflictCount = plan.filter((entry) => !isEmptyObject(entry.conflicts)).length;
  const swapAllNames = () => onChange({ rows: review.rows.map((row) => ({ ...row, fields: swapNames(row.fields) })) });

  return (
    <>
      <HeroCard eyebrow="Tap a row to correct it" title={team?.name ?? 'Players with no team'} figures={figures} />
      {review.notice && <Notice tone="warning" message={review.notice} />}
      <Button variant="secondary" icon="swap" label="Swap first and last names" onPress={swapAllNames} />
      {conflictCount > 0 && (
        <SwitchRow
          label="Replace saved details"
          description={`This list has another number, position or hand for ${formatCount(conflictCount, 'player')}.`}
          value={Boolean(review.overwritesSaved)}
          onChange={(overwritesSaved) => onChange({ overwritesSaved })}
        />
      )}
    </>
  );
}

function getSubmitLabel(addedCount, updatedCount) {
  if (addedCount > 0) return `Add ${formatCount(addedCount, 'player')}`;
  return updatedCount > 0 ? `Update ${formatCount(updatedCount, 'player')}` : 'Done';
}

function ReviewList({ players, team, review, onChange, isSaving, onSubmit }) {
  const { rows, overwritesSaved } = review;
  const plan = planRosterImport({ rows, players, team, overwritesSaved });
  const changeRow = (id, changes) =>
    onChange({ rows: rows.map((row) => (row.id === id ? { ...row, ...changes } : row)) });
  const submitLabel = getSubmitLabel(countPlanEntries(plan, 'new', 'joining'), countPlanEntries(plan, 'updated'));

  return (
    <>
      <RecordList
        items={plan}
        header={<ReviewHeader plan={plan} team={team} review={review} onChange={onChange} />}
        renderItem={(entry) => <ImportRow entry={entry} onChange={(changes) => changeRow(entry.id, changes)} />}
      />
      <ScreenFooter>
        <Button label={submitLabel} isBusy={isSaving} onPress={onSubmit} />
      </ScreenFooter>
    </>
  );
}

/** Shows what importing `review` (a result of parseRoster with the user's choices) into `teamId` would do. */
export function RosterReview({ teamId, ...listProps }) {
  const targetQuery = useImportTarget(teamId);
  return <QueryBoundary query={targetQuery}>{(target) => <ReviewList {...target} {...listProps} />}</QueryBoundary>;
}
