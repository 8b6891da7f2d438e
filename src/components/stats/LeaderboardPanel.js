import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { selectTopRows } from '../../models/season/leaders';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
import { ListDialogCard } from '../dialogs/ListDialogCard';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Typography } from '../ui/Typography';
import { LeaderRow } from './LeaderRow';

const TOP_ROW_COUNT = 3;

function RankingDialog({ leaderboard, selectedKey, onClose }) {
  return (
    <ListDialogCard
      title={leaderboard.title}
      message={leaderboard.minimumText}
      cancelLabel="Close"
      onCancel={onClose}
      items={leaderboard.rows.map((row) => ({ ...row, id: row.key }))}
      renderItem={(row) => (
        <LeaderRow row={row} isSelected={row.key === selectedKey} onPress={() => onClose(row.key)} />
      )}
    />
  );
}

/** The top of one ranking. The row with `selectedKey` is always shown. */
export function LeaderboardPanel({ leaderboard, selectedKey, onOpenRow }) {
  const { showDialog } = useDialogs();
  const { title, minimumText, rows } = leaderboard;
  const { topRows, omittedTieCount } = selectTopRows(rows, TOP_ROW_COUNT, selectedKey);

  async function showRanking() {
    const rowKey = await showDialog(RankingDialog, { leaderboard, selectedKey });
    if (rowKey) onOpenRow(rowKey);
  }

  const action = (
    <View style={styles.action}>
      {rows.length > topRows.length && (
        <Button variant="plain" label="See all" accessibleName={`See all: ${title}`} onPress={showRanking} />
      )}
    </View>
  );
  return (
    <Panel title={title} subtitle={minimumText} action={action} isCompact style={styles.panel}>
      <View role="group" aria-label={`${title} leaders`} style={styles.rows}>
        {topRows.map((row) => (
          <LeaderRow key={row.key} row={row} isSelected={row.key === selectedKey} onPress={() => onOpenRow(row.key)} />
        ))}
      </View>
      {rows.length === 0 && <Typography color="muted">The minimum has not been reached yet.</Typography>}
      {omittedTieCount > 0 && (
        <Typography variant="small" color="muted">
          {`${omittedTieCount} more tied at ${topRows[TOP_ROW_COUNT - 1].text}`}
        </Typography>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  action: { minHeight: TOUCH_TARGET_DP, marginRight: -SPACING.md },
  rows: { marginHorizontal: -SPACING.sm },
});
