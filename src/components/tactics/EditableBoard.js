import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SCREEN_BOARD_COLORS } from '../../drawing/boardColors';
import { formatPathData, getDrawingSize } from '../../drawing/fieldDrawing';
import { buildSelectionShape, sortItemsForDrawing } from '../../drawing/stepDrawing';
import { getStrokeAttributes } from '../../drawing/strokeShapes';
import { createBoardGesture, EMPTY_FEEDBACK } from '../../hooks/tactics/createBoardGesture';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getItemPoint } from '../../models/play/boardElements';
import { addStroke, moveItem } from '../../models/play/elementEdits';
import { STROKE_KIND_LABELS } from '../../models/play/play';
import { getCurrentStep } from '../../models/play/stepEdits';
import { Shapes } from '../ui/Drawing';
import { BoardSurface, getDpPerUnit, getMarkerStyle, Marker } from './BoardSurface';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH_DATA = 'M0 0';

function DraggableMarker({ field, item, dpPerUnit, sharedFeedback }) {
  const { id } = item;
  const restingPoint = getItemPoint(field, item);
  const animatedStyle = useAnimatedStyle(() =>
    getMarkerStyle(sharedFeedback.get().pointsById[id] ?? restingPoint, dpPerUnit),
  );
  return <Marker field={field} item={item} dpPerUnit={dpPerUnit} animatedStyle={animatedStyle} />;
}

function DraftStroke({ kind, sharedFeedback }) {
  const animatedProps = useAnimatedProps(() => {
    const { path } = sharedFeedback.get();
    return { d: path.length > 0 ? formatPathData(path) : EMPTY_PATH_DATA };
  });
  return <AnimatedPath {...getStrokeAttributes(kind, SCREEN_BOARD_COLORS)} animatedProps={animatedProps} />;
}

/** `editor` comes from useBoardHistory and `tools` from useBoardTools. */
export function EditableBoard({ editor: { board, applyEdit }, tools, width }) {
  const { field } = board;
  const { tool } = tools;
  const step = getCurrentStep(board);
  const selectedElement = tools.selectedItem ?? tools.selectedStroke;
  const dpPerUnit = getDpPerUnit(field, width);
  const drawingSize = getDrawingSize(field);
  const sharedSession = useSharedValue(null);
  const sharedFeedback = useSharedValue(EMPTY_FEEDBACK);

  // Feedback outlasts the release until the edited step renders; otherwise the item would flash at its old position.
  useEffect(() => {
    sharedFeedback.set(EMPTY_FEEDBACK);
  }, [step, sharedFeedback]);

  async function commitGesture(editBoard, ...args) {
    tools.selectElement(null);
    const wasApplied = await applyEdit(editBoard, ...args);
    if (!wasApplied) sharedFeedback.set(EMPTY_FEEDBACK);
  }

  // The gesture's callbacks are replaced asynchronously, so they must not capture the tool or the selection.
  const onTap = useStableCallback(tools.handleTap);
  const onDrop = useStableCallback((itemId, point) => commitGesture(moveItem, itemId, point));
  const onDraw = useStableCallback((kind, path) => commitGesture(addStroke, kind, path));
  const gesture = createBoardGesture({
    field,
    step,
    tool,
    dpPerUnit,
    sharedSession,
    sharedFeedback,
    onTap,
    onDrop,
    onDraw,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <BoardSurface field={field} step={step} width={width}>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${drawingSize.width} ${drawingSize.height}`}>
              {selectedElement && <Shapes shapes={[buildSelectionShape(field, selectedElement)]} />}
              {tool in STROKE_KIND_LABELS && <DraftStroke key={tool} kind={tool} sharedFeedback={sharedFeedback} />}
            </Svg>
          </View>
          {sortItemsForDrawing(step.items).map((item) => (
            <DraggableMarker
              key={item.id}
              field={field}
              item={item}
              dpPerUnit={dpPerUnit}
              sharedFeedback={sharedFeedback}
            />
          ))}
        </BoardSurface>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
