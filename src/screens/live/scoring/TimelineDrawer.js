import BottomSheet, { BottomSheetScrollView, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LiveBoxScore } from '../../../components/live/LiveBoxScore';
import { TimelineList } from '../../../components/live/TimelineList';
import { Button } from '../../../components/ui/Button';
import { useLiveState } from '../../../context/LiveStateContext';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { SessionTabs } from './SessionTabs';

const SNAP_POINTS = ['88%'];
// The sheet's pan must leave horizontal drags to the box score's tables.
const PAN_ACTIVATION_OFFSET_DP = [-8, 8];

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.sheet]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function DrawerContent({ participants, onPressAction, onClose }) {
  const styles = useStyles();
  const liveState = useLiveState();
  const [tab, setTab] = useState('timeline');
  const SheetScrollView = useBottomSheetScrollableCreator();
  // The sheet gives its content a height only after the first layout, in which an unbounded list mounts every row.
  const maxHeight = useWindowDimensions().height;
  return (
    <View style={[styles.content, { maxHeight }]}>
      <View style={styles.bar}>
        <SessionTabs value={tab} onChange={setTab} />
      </View>
      {tab === 'timeline' ? (
        <TimelineList
          liveState={liveState}
          playersById={participants.playersById}
          onPressAction={onPressAction}
          renderScrollComponent={SheetScrollView}
        />
      ) : (
        <BottomSheetScrollView contentContainerStyle={styles.boxScore}>
          <LiveBoxScore liveState={liveState} participants={participants} />
        </BottomSheetScrollView>
      )}
      <View style={styles.bar}>
        <Button variant="secondary" label="Back to scoring" onPress={onClose} />
      </View>
    </View>
  );
}

/** Mounted only while open: a FlashList in a closed sheet would mount every row. */
export function TimelineDrawer({ onClose, ...contentProps }) {
  const styles = useStyles();
  useHardwareBack(true, onClose);
  useAnnouncement('Timeline opened');
  return (
    <GestureHandlerRootView
      role="region"
      aria-label="Timeline drawer"
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <BottomSheet
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        activeOffsetY={PAN_ACTIVATION_OFFSET_DP}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={onClose}
      >
        <DrawerContent {...contentProps} onClose={onClose} />
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  sheet: {
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    borderTopWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inputEdge,
  },
  content: { flex: 1 },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  boxScore: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
