import { StyleSheet, View } from 'react-native';
import { ITEM_KIND_LABELS, STROKE_KIND_LABELS } from '../../models/play/play';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Glyph } from '../ui/Glyph';
import { Typography } from '../ui/Typography';
import { CONTROL_GAP_DP, TOOL_COLUMNS_WIDTH_DP, TOOL_HEIGHT_DP } from './boardLayout';

export const TOOL_ICONS = {
  player: 'teammate',
  opponent: 'opponent',
  goalkeeper: 'goalkeeper',
  ball: 'ball',
  cone: 'cone',
  move: 'move',
  run: 'runLine',
  pass: 'passLine',
  shot: 'shotLine',
  freehand: 'freehand',
};

const TOOL_GROUPS = [ITEM_KIND_LABELS, { move: 'Move', ...STROKE_KIND_LABELS }];

/** The ten tools, in two rows or, with `isVertical`, two columns. */
export function ToolPalette({ activeTool, onChoose, isVertical }) {
  return (
    <View role="radiogroup" aria-label="Tools" style={isVertical ? styles.columns : styles.rows}>
      {TOOL_GROUPS.map((labelsByTool, groupIndex) => (
        <View key={groupIndex} style={isVertical ? styles.column : styles.row}>
          {Object.entries(labelsByTool).map(([tool, label]) => {
            const color = tool === activeTool ? 'onPrimary' : 'text';
            return (
              <ChoiceTile
                key={tool}
                label={label}
                isSelected={tool === activeTool}
                style={isVertical ? styles.columnTile : styles.rowTile}
                onPress={() => onChoose(tool)}
              >
                <Glyph name={TOOL_ICONS[tool]} color={color} />
                <Typography
                  variant="captionBold"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </Typography>
              </ChoiceTile>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: CONTROL_GAP_DP },
  row: { flexDirection: 'row', gap: 3 },
  rowTile: { flex: 1, height: TOOL_HEIGHT_DP },
  columns: { flexDirection: 'row', alignSelf: 'stretch', gap: 3, width: TOOL_COLUMNS_WIDTH_DP },
  column: { flex: 1, gap: CONTROL_GAP_DP },
  columnTile: { flexGrow: 1 },
});
