import { useState } from 'react';
import { findStrokeAt, findVacantPoint, getItemPoint, isAthlete } from '../../models/play/boardElements';
import { addItem, moveItem } from '../../models/play/elementEdits';
import { findNearest, getDistance } from '../../models/play/geometry';
import { ITEM_KIND_LABELS } from '../../models/play/play';
import { getCurrentStep } from '../../models/play/stepEdits';

/** The active tool ('move', an item kind or a stroke kind), the selection, and what a tap on the field does. */
export function useBoardTools({ board, applyEdit }) {
  const [tool, setTool] = useState('move');
  const [selectedId, setSelectedId] = useState(null);
  const { field } = board;
  const step = getCurrentStep(board);
  const selectedItem = step.items.find((item) => item.id === selectedId);
  const selectedStroke = step.strokes.find((stroke) => stroke.id === selectedId);
  const isItemTool = tool in ITEM_KIND_LABELS;

  /** Choosing the active item tool again adds an item, for those who cannot aim at the field. */
  function chooseTool(nextTool) {
    if (isItemTool && nextTool === tool) applyEdit(addItem, tool, findVacantPoint(field, step));
    setTool(nextTool);
    setSelectedId(null);
  }

  function selectElement(id) {
    setSelectedId(id);
    if (isItemTool && id !== null) setTool('move');
  }

  /** `point` and `touchRadius` are in field units. */
  function handleTap(point, touchRadius) {
    const findItemWithin = (radius) =>
      findNearest(step.items, radius, (item) => getDistance(getItemPoint(field, item), point));
    const coveringItem = findItemWithin(field.markerRadius);
    if (isItemTool && (!coveringItem || (tool === 'ball' && isAthlete(coveringItem)))) {
      applyEdit(addItem, tool, point);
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

  return { tool, chooseTool, selectedItem, selectedStroke, selectElement, handleTap };
}
