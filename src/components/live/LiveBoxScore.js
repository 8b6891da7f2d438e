import { buildLiveBoxScore } from '../../models/live/liveBoxScore';
import { listSessionShots, splitShotsBySide } from '../../models/shots/shots';
import { GameShotChart } from '../shots/GameShotChart';
import { DataTable } from '../ui/DataTable';
import { Panel } from '../ui/Panel';

export function LiveBoxScore({ liveState, participants }) {
  const { session, activeActions } = liveState;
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
      {session.tracksShotLocations && (
        <GameShotChart shotsBySide={splitShotsBySide(listSessionShots(session, activeActions))} />
      )}
    </>
  );
}
