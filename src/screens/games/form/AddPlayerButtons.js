import { Button } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';

export function AddPlayerButtons({ rosterActions: { choosePlayers, importRoster, createPlayer } }) {
  return (
    <Columns minWidth={140}>
      {choosePlayers && <Button variant="secondary" icon="team" label="Add players" onPress={choosePlayers} />}
      {importRoster && <Button variant="secondary" icon="paste" label="Import roster" onPress={importRoster} />}
      <Button variant="secondary" icon="addPlayer" label="New Player" onPress={createPlayer} />
    </Columns>
  );
}
