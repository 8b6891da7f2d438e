import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MeasuredArea } from '../../components/layout/MeasuredArea';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { BoardWorkspace } from '../../components/tactics/BoardWorkspace';
import { TOOL_ICONS } from '../../components/tactics/ToolPalette';
import { IconButton } from '../../components/ui/Button';
import { useDialogs } from '../../context/DialogContext';
import { usePlay } from '../../hooks/queries/useTactics';
import { useBoardHistory } from '../../hooks/tactics/useBoardHistory';
import { useBoardTools } from '../../hooks/tactics/useBoardTools';
import { usePlayActions, usePlayDeletion } from '../../hooks/tactics/usePlayActions';
import { CorruptRecordError } from '../../models/errors';
import { describePosition, formatItemName, STROKE_KIND_LABELS } from '../../models/play/play';
import { flipPlay, getCurrentStep } from '../../models/play/stepEdits';
import { SPACING } from '../../styles/tokens';

/** Lists everything in the current step, so that it can be selected without pointing at the field. */
function buildElementMenuItems(board, selectElement) {
  const { items, strokes } = getCurrentStep(board);
  const buildMenuItem = ({ id, kind }, label, storedPoint) => ({
    icon: TOOL_ICONS[kind],
    label,
    description: describePosition(board.field, storedPoint),
    onSelect: () => selectElement(id),
  });
  return [
    ...items.map((item) => buildMenuItem(item, formatItemName(item), [item.x, item.y])),
    ...strokes.map((stroke) => buildMenuItem(stroke, `${STROKE_KIND_LABELS[stroke.kind]} line`, stroke.points[0])),
  ];
}

function LoadedPlayEditor({ play, onBack, onDuplicated }) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const editor = useBoardHistory(play);
  const tools = useBoardTools(editor);
  const { menuItems, confirmDeletion, isExporting } = usePlayActions(play, { onDuplicated, onClose: onBack });
  const openRoute = (routeName) => navigation.navigate(routeName, { playId: play.id });

  function showPlayMenu() {
    const elementItems = buildElementMenuItems(editor.board, tools.selectElement);
    showMenu({
      title: play.name,
      items: [
        !onBack && { icon: 'fullScreen', label: 'Open full screen', onSelect: () => openRoute('PlayEditor') },
        ...menuItems,
        { icon: 'flip', label: 'Flip left to right', onSelect: () => editor.applyEdit(flipPlay) },
        elementItems.length > 0 && {
          icon: 'timeline',
          label: 'Select from a list',
          onSelect: () => showMenu({ title: 'Select from a list', items: elementItems }),
        },
        { icon: 'delete', label: 'Delete play', isDestructive: true, onSelect: confirmDeletion },
      ],
    });
  }

  const actions = (
    <>
      {isExporting && <ActivityIndicator aria-label="Preparing the PDF" />}
      <IconButton icon="undo" label="Undo" disabled={!editor.canUndo} onPress={editor.undoLastEdit} />
      <IconButton icon="redo" label="Redo" disabled={!editor.canRedo} onPress={editor.redoLastEdit} />
      <IconButton icon="menu" label="Play options" onPress={showPlayMenu} />
    </>
  );

  return (
    <ScreenFrame title={play.name} onBack={onBack} actions={actions}>
      <GestureHandlerRootView>
        <MeasuredArea style={styles.workspace}>
          {(size) => (
            <BoardWorkspace editor={editor} tools={tools} size={size} onPreview={() => openRoute('PlayPreview')} />
          )}
        </MeasuredArea>
      </GestureHandlerRootView>
    </ScreenFrame>
  );
}

/** The detail pane on a tablet, and the body of PlayEditorScreen. `onDuplicated` receives the copy's id. */
export function PlayEditor({ playId, onBack, onDuplicated }) {
  const playQuery = usePlay(playId);
  const confirmDeletion = usePlayDeletion(playId, onBack);
  if (playQuery.data && !playQuery.error)
    return <LoadedPlayEditor key={playId} play={playQuery.data} onBack={onBack} onDuplicated={onDuplicated} />;

  const deleteButton = playQuery.error instanceof CorruptRecordError && (
    <IconButton icon="delete" label="Delete play" onPress={confirmDeletion} />
  );
  return (
    <ScreenFrame title="Play" onBack={onBack} actions={deleteButton}>
      <QueryBoundary query={playQuery} missingTitle="This play no longer exists" />
    </ScreenFrame>
  );
}

export function PlayEditorScreen({ navigation, route }) {
  // On iOS the swipe-back gesture would take over a left-to-right drag on the board.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);
  return (
    <PlayEditor
      playId={route.params.playId}
      onBack={navigation.goBack}
      onDuplicated={(playId) => navigation.setParams({ playId })}
    />
  );
}

const styles = StyleSheet.create({ workspace: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm } });
