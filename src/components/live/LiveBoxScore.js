import { buildLiveBoxScore } from '../../models/live/liveBoxScore';
import { DataTable } from '../ui/DataTable';
import { Panel } from '../ui/Panel';

export function LiveBoxScore({ liveState, participants }) {
  const { periods, field, goalkeepers } = buildLiveBoxScore(liveState, participants);
  return (
    <>
      <Panel>
        <DataTable label="Score by period" rowHeading="Team" {...periods} />
      </Panel>
      {field && (
        <Panel title="Field">
          <DataTable label="Field" rowHeading="Player" {...field} />
        </Panel>
      )}
      {goalkeepers && (
        <Panel title="Goalkeepers">
          <DataTable label="Goalkeepers" rowHeading="Player" {...goalkeepers} />
        </Panel>
      )}
    </>
  );
}
