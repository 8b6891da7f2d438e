import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFooter } from '../../../components/layout/ScreenFrame';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';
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

// One player's stats fit below the details; a roster's need a section of their own.
const SECTION_LABELS = {
  individual: { details: 'Details', events: 'Events', notes: 'Notes' },
  coach: { details: 'Details', players: 'Players', events: 'Events', notes: 'Notes' },
};

function DetailsSection({ form, rosterActions, onShowPlayers }) {
  const isCoach = form.values.mode === 'coach';
  const [line] = form.values.lines;
  return (
    <ScrollBody>
      {isCoach ? (
        <TeamPanel form={form} rosterActions={rosterActions} onShowPlayers={onShowPlayers} />
      ) : (
        <PlayerPanel form={form} rosterActions={rosterActions} />
      )}
      <DetailsPanel form={form} />
      <ScorePanel form={form} />
      {!isCoach && (
        <Panel title="Stats">
          <StatLineFields
            line={line}
            discipline={form.team?.discipline}
            isLocked={form.lockedPlayerIds.includes(line.playerId)}
            applyEdit={form.applyEdit}
          />
        </Panel>
      )}
      {/* These depend on the stats. Placed last, they never move a stepper that is being tapped. */}
      {form.hints.ourScore && <Notice message={form.hints.ourScore} />}
      {form.hints.theirScore && <Notice message={form.hints.theirScore} />}
    </ScrollBody>
  );
}

function formatSubmitError({ submitError: { message, line }, playersById }) {
  return line ? `${formatPlayerLabel(playersById[line.playerId])}: ${message}` : `Not saved. ${message}`;
}

export function GameForm({ source, isLiveGame, initialSection }) {
  const form = useGameForm(source);
  const rosterActions = useRosterActions(form);
  const [submitForm, isSaving] = useGameSubmit(form);
  const sectionLabels = SECTION_LABELS[form.values.mode];
  const [requestedSection, setSection] = useState(initialSection);
  const section = requestedSection in sectionLabels ? requestedSection : 'details';

  function handleSave(continuesToLive) {
    if (findBlockingError(form.values)) setSection('players');
    submitForm({ continuesToLive });
  }

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs label="Form sections" options={toOptions(sectionLabels)} value={section} onChange={setSection} />
      </View>
      {section === 'details' && (
        <DetailsSection form={form} rosterActions={rosterActions} onShowPlayers={() => setSection('players')} />
      )}
      {section === 'players' && <StatTable form={form} rosterActions={rosterActions} />}
      {section === 'events' && <EventsEditor form={form} />}
      {section === 'notes' && (
        <ScrollBody>
          <NotesPanel {...form.getFieldProps('notes')} />
        </ScrollBody>
      )}
      <ScreenFooter>
        {form.submitError && <Notice tone="danger" message={formatSubmitError(form)} />}
        <Columns minWidth={96}>
          <Button
            label="Save"
            variant={isLiveGame ? 'secondary' : 'primary'}
            isBusy={isSaving && !isLiveGame}
            style={styles.saveButton}
            onPress={() => handleSave(false)}
          />
          <Button
            label="Save & Continue"
            accessibilityHint="Saves the game and opens live scoring"
            variant={isLiveGame ? 'primary' : 'secondary'}
            isBusy={isSaving && isLiveGame}
            style={styles.saveButton}
            onPress={() => handleSave(true)}
          />
        </Columns>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexGrow: 1 },
  tabs: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
