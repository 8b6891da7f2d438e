import { useState } from 'react';
import { findStrokeAt, findVacantPoint, getItemPoint, isAthlete } from '../../models/play/boardElements';
import { addItem, addStroke, moveItem } from '../../models/play/elementEdits';
import { findNearest, getDistance } from '../../models/play/geometry';
import { ITEM_KIND_LABELS } from '../../models/play/play';
import { getCurrentStep } from '../../models/play/stepEdits';
import { listItemsAtStepEnd } from '../../models/play/stepMotion';

const STRAIGHT_LINE_TOOLS = ['run', 'pass', 'shot'];

/** The active tool ('move', an item kind or a stroke kind), the selection, and what a tap on the field does. */
export function useBoardTools({ board, applyEdit }) {
  const [tool, setTool] = useState('move');
  const [selectedId, setSelectedId] = useState(null);
  const { field } = board;
  const step = getCurrentStep(board);
  const selectedItem = step.items.find((item) => item.id === selectedId);
  const selectedStroke = step.strokes.find((stroke) => stroke.id === selectedId);
  const isItemTool = tool in ITEM_KIND_LABELS;
  const isAwaitingLineEnd = Boolean(selectedItem) && STRAIGHT_LINE_TOOLS.includes(tool);

  function getEndPoint(itemId) {
    const endItem = listItemsAtStepEnd(field, step).find((item) => item.id === itemId);
    return getItemPoint(field, endItem);
  }

  /** Draws without a drag, from where the step's other lines leave the selected item. */
  function drawLineTo(point) {
    applyEdit(addStroke, tool, [getEndPoint(selectedId), point]);
    setSelectedId(null);
  }

  /** Choosing the active item tool again adds an item, for those who cannot aim at the field. */
  function chooseTool(nextTool) {
    if (isItemTool && nextTool === tool) applyEdit(addItem, tool, findVacantPoint(field, step));
    setTool(nextTool);
    setSelectedId(null);
  }

  function selectElement(id) {
    const isOtherItem = id !== selectedId && step.items.some((item) => item.id === id);
    if (isAwaitingLineEnd && isOtherItem) drawLineTo(getEndPoint(id));
    else setSelectedId(id);
    if (isItemTool && id !== null) setTool('move');
  }

  /** `point` and `touchRadius` are in field units. */
  function handleTap(point, touchRadius) {
    const findItemWithin = (radius) =>
      findNearest(step.items, radius, (item) => getDistance(getItemPoint(field, item), point));
    const coveringItem = findItemWithin(field.markerRadius);
    if (isItemTool && (!coveringItem || (tool === 'ball' && isAthlete(coveringItem)))) {
      applyEdit(addItem, tool, point);
    } else if (isAwaitingLineEnd && !coveringItem) {
      drawLineTo(point);
    } else if (selectedItem && !coveringItem) {
      applyEdit(moveItem, selectedItem.id, point);
      setSelectedId(null);
    } else {
      const element =
        coveringItem ??
        findStrokeAt(field, step, point, touchRadius / 2) ??
        findItemWithin(touchRadius) ??
        findStrokeAt(field, step, point, touchRadius);
      selectElement(element && element.id !== selectedId ? element.id : null);
    }
  }

  return { tool, chooseTool, selectedItem, selectedStroke, isAwaitingLineEnd, selectElement, handleTap };
}
