import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MeasuredArea } from '../../components/layout/MeasuredArea';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFooter, ScreenFrame } from '../../components/layout/ScreenFrame';
import { AnimatedBoard } from '../../components/tactics/AnimatedBoard';
import { fitBoardWidth } from '../../components/tactics/boardLayout';
import { Button, IconButton } from '../../components/ui/Button';
import { LiveRegion } from '../../components/ui/LiveRegion';
import { Panel } from '../../components/ui/Panel';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Typography } from '../../components/ui/Typography';
import { usePlay } from '../../hooks/queries/useTactics';
import { usePlayback } from '../../hooks/tactics/usePlayback';
import { FIELD_TYPES } from '../../models/play/fieldTypes';
import { SPACING } from '../../styles/tokens';

const SPEEDS = [1, 2, 0.5];
const NOTE_MIN_HEIGHT_DP = 150;
const NOTE_WIDTH_DP = 300;
const TOGGLE_BUTTONS = {
  playing: { icon: 'pause', label: 'Pause' },
  paused: { icon: 'play', label: 'Play' },
  ended: { icon: 'restart', label: 'Replay' },
};

function NotePanel({ step, stepCount, style }) {
  const noteText = step.note || 'No note for this step.';
  return (
    <Panel style={[styles.notePanel, style]}>
      <ProgressBar label={`Step ${step.order + 1} of ${stepCount}`} fraction={(step.order + 1) / stepCount} />
      <ScrollView tabIndex={0} alwaysBounceVertical={false}>
        <LiveRegion text={noteText}>
          <Typography color={step.note ? 'text' : 'muted'}>{noteText}</Typography>
        </LiveRegion>
      </ScrollView>
    </Panel>
  );
}

function PlayPreview({ play: { fieldType, steps } }) {
  const field = FIELD_TYPES[fieldType];
  const isMotionReduced = useReducedMotion();
  const { status, stepIndex, seekCount, togglePlayback, handleStepEnd, showStep } = usePlayback(
    steps.length,
    !isMotionReduced,
  );
  const [speedIndex, setSpeedIndex] = useState(0);
  const speed = SPEEDS[speedIndex];

  function renderStage({ width, height }) {
    const isLandscape = width > height;
    const boardWidth = isLandscape
      ? fitBoardWidth(field, width - NOTE_WIDTH_DP - SPACING.sm, height)
      : fitBoardWidth(field, width, height - NOTE_MIN_HEIGHT_DP);
    return (
      <View style={isLandscape ? styles.landscapeStage : styles.portraitStage}>
        <AnimatedBoard
          key={seekCount}
          field={field}
          step={steps[stepIndex]}
          nextStep={steps[stepIndex + 1]}
          width={boardWidth}
          isPlaying={status === 'playing'}
          speed={speed}
          isMotionReduced={isMotionReduced}
          onEnd={handleStepEnd}
        />
        <NotePanel
          step={steps[stepIndex]}
          stepCount={steps.length}
          style={isLandscape ? styles.sideNote : styles.bottomNote}
        />
      </View>
    );
  }

  return (
    <>
      <MeasuredArea style={styles.area}>{renderStage}</MeasuredArea>
      <ScreenFooter>
        <View style={styles.controls}>
          <IconButton
            icon="previous"
            label="Previous step"
            isOutlined
            disabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
          />
          <Button {...TOGGLE_BUTTONS[status]} style={styles.toggleButton} onPress={togglePlayback} />
          <IconButton
            icon="next"
            label="Next step"
            isOutlined
            disabled={stepIndex === steps.length - 1}
            onPress={() => showStep(stepIndex + 1)}
          />
          <Button
            variant="secondary"
            label={`${speed}×`}
            accessibleName={`Speed ${speed}×`}
            style={styles.speedButton}
            onPress={() => setSpeedIndex((speedIndex + 1) % SPEEDS.length)}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

export function PlayPreviewScreen({ navigation, route }) {
  const playQuery = usePlay(route.params.playId);
  return (
    <ScreenFrame title={playQuery.data?.name ?? 'Preview'} onBack={navigation.goBack}>
      <QueryBoundary query={playQuery} missingTitle="This play no longer exists">
        {(play) => <PlayPreview play={play} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  area: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
  portraitStage: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  landscapeStage: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  notePanel: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  bottomNote: { flexShrink: 1, alignSelf: 'stretch' },
  sideNote: { width: NOTE_WIDTH_DP, maxHeight: '100%' },
  controls: { flexDirection: 'row', gap: SPACING.sm },
  toggleButton: { flex: 1 },
  speedButton: { minWidth: 60 },
});
