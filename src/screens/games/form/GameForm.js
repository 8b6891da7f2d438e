import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormFooter } from '../../../components/layout/FormFooter';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import { findBlockingError } from '../../../models/gameForm/formChecks';
import { formatPlayerLabel } from '../../../models/player';
import { CONTENT_MAX_WIDTH_DP, SPACING } from '../../../styles/tokens';
import { toOptions } from '../../../utils/collections';
import { DetailsPanel } from './DetailsPanel';
import { EventsEditor } from './EventsEditor';
import { NotesPanel } from './NotesPanel';
import { PlayerPanel, TeamPanel } from './ParticipantPanels';
import { ScorePanel } from './ScorePanel';
import { StatLineFields } from './StatLineFields';
import { StatTable } from './StatTable';
import { useGameForm } from './useGameForm';
import { useGameSubmit } from './useGameSubmit';
import { useRosterActions } from './useRosterActions';

const SECTION_LABELS = {
  individual: { details: 'Details', players: 'Stats', events: 'Events', notes: 'Notes' },
  coach: { details: 'Details', players: 'Players', events: 'Events', notes: 'Notes' },
};

/** An individual game's player is chosen under Details, so that section stands in for `players` until there is one. */
function resolveSection(section, { mode, lines }) {
  return section === 'players' && mode === 'individual' && lines[0].playerId === null ? 'details' : section;
}

/** These depend on the stats. Placed last in a section, they never move a stepper that is being tapped. */
function ScoreHints({ hints }) {
  return (
    <>
      {hints.ourScore && <Notice message={hints.ourScore} />}
      {hints.theirScore && <Notice message={hints.theirScore} />}
    </>
  );
}

function DetailsSection({ form, rosterActions, onShowPlayers }) {
  const isCoach = form.values.mode === 'coach';
  return (
    <ScrollBody>
      {isCoach ? (
        <TeamPanel form={form} rosterActions={rosterActions} onShowPlayers={onShowPlayers} />
      ) : (
        <PlayerPanel form={form} rosterActions={rosterActions} />
      )}
      <DetailsPanel form={form} />
      <ScorePanel form={form} />
      <Button variant="tinted" icon="stats" label="Enter stats" onPress={onShowPlayers} />
      <ScoreHints hints={form.hints} />
    </ScrollBody>
  );
}

function IndividualStatsSection({ form: { values, team, hints, lockedPlayerIds, applyEdit } }) {
  const [line] = values.lines;
  return (
    <ScrollBody>
      <Panel>
        <StatLineFields
          line={line}
          discipline={team?.discipline}
          isLocked={lockedPlayerIds.includes(line.playerId)}
          applyEdit={applyEdit}
        />
      </Panel>
      <ScoreHints hints={hints} />
    </ScrollBody>
  );
}

function formatSubmitError({ submitError: { message, line }, playersById }) {
  return line ? `${formatPlayerLabel(playersById[line.playerId])}: ${message}` : message;
}

export function GameForm({ source, isLiveGame, initialSection }) {
  const form = useGameForm(source);
  const rosterActions = useRosterActions(form);
  const [submitForm, isSaving] = useGameSubmit(form);
  const sectionLabels = SECTION_LABELS[form.values.mode];
  const [section, setSection] = useState(resolveSection(initialSection, form.values));
  const StatsSection = form.values.mode === 'coach' ? StatTable : IndividualStatsSection;

  function handleSave(continuesToLive) {
    if (findBlockingError(form.values)) setSection(resolveSection('players', form.values));
    submitForm({ continuesToLive });
  }

  const getSaveProps = (continuesToLive) => ({
    label: continuesToLive ? 'Save & Continue' : 'Save',
    accessibilityHint: continuesToLive ? 'Saves the game and opens live scoring' : undefined,
    onPress: () => handleSave(continuesToLive),
  });

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs label="Form sections" options={toOptions(sectionLabels)} value={section} onChange={setSection} />
      </View>
      {section === 'details' && (
        <DetailsSection form={form} rosterActions={rosterActions} onShowPlayers={() => setSection('players')} />
      )}
      {section === 'players' && <StatsSection form={form} rosterActions={rosterActions} />}
      {section === 'events' && <EventsEditor form={form} />}
      {section === 'notes' && (
        <ScrollBody>
          <NotesPanel {...form.getFieldProps('notes')} />
        </ScrollBody>
      )}
      <FormFooter
        secondaryButton={getSaveProps(!isLiveGame)}
        error={form.submitError && formatSubmitError(form)}
        isBusy={isSaving}
        {...getSaveProps(isLiveGame)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
