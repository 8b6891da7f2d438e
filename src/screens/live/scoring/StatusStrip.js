import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { SAVE_ERROR_MESSAGE } from '../../../components/layout/StorageNotice';
import { PadButton } from '../../../components/live/PadButton';
import { Typography } from '../../../components/ui/Typography';
import { useLiveValue } from '../../../context/LiveStateContext';
import { useDevice, useServiceContext } from '../../../context/ServiceContext';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useStoreStatus } from '../../../hooks/useStoreStatus';
import { getPrompt } from '../../../models/live/gamePhase';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_DP } from '../../../styles/tokens';

export const STEP_LABELS = {
  apply: 'Apply to match stats',
  nextPeriod: 'Next period',
  overtime: 'Overtime',
  endGame: 'End game',
};

/** The scorer is watching the field, so a new `message` is spoken and felt. */
function useWarning(message) {
  const { haptics } = useDevice();
  useAnnouncement(message);
  useEffect(() => {
    if (message) haptics.playWarning();
  }, [haptics, message]);
}

function SaveErrorStrip() {
  const styles = useStyles();
  const { store } = useServiceContext();
  useWarning(SAVE_ERROR_MESSAGE);
  return (
    <View style={styles.strip}>
      <View style={[styles.banner, styles.errorBanner]}>
        <Typography role="alert" variant="smallBold" color="danger" allowFontScaling={false} style={styles.texts}>
          {SAVE_ERROR_MESSAGE}
        </Typography>
      </View>
      <View style={styles.step}>
        <PadButton tone="primary" label="Retry" onPress={() => store.retrySaves()} />
      </View>
    </View>
  );
}

/**
 * The provisional banner, with the next step as its button. A prompt appears here and not in a dialog, because a
 * dialog that opens by itself would take a tap that was meant for a stat.
 */
function PromptStrip({ onStep, children }) {
  const styles = useStyles();
  const step = useLiveValue((liveState) => getPrompt(liveState)?.step ?? 'apply');
  const message = useLiveValue((liveState) => getPrompt(liveState)?.message);
  useWarning(message);

  // A tied game may also stay a tie.
  const steps = step === 'overtime' ? [step, 'apply'] : [step];
  return (
    <View style={styles.strip}>
      <View style={styles.banner}>
        <View style={styles.texts}>
          {Boolean(message) && (
            <Typography role="alert" variant="smallBold" numberOfLines={1} allowFontScaling={false}>
              {message}
            </Typography>
          )}
          <Typography
            variant="captionBold"
            color="warning"
            maxFontSizeMultiplier={message ? 1 : 1.15}
            style={styles.caption}
          >
            Provisional – not yet in match stats
          </Typography>
        </View>
        {steps.length === 1 && children}
      </View>
      {steps.map((stepName) => (
        <View key={stepName} style={stepName === 'overtime' ? styles.narrowStep : styles.step}>
          <PadButton
            tone={message && stepName === step ? 'primary' : 'plain'}
            textVariant="smallBold"
            label={STEP_LABELS[stepName]}
            onPress={() => onStep(stepName)}
          />
        </View>
      ))}
    </View>
  );
}

/** Also shows a failed save, because the usual notice above the screen would move every control. */
export function StatusStrip({ onStep, children }) {
  const navigation = useNavigation();
  const { saveError } = useStoreStatus();

  useLayoutEffect(() => {
    navigation.setOptions({ showsOwnSaveError: true });
    return () => navigation.setOptions({ showsOwnSaveError: false });
  }, [navigation]);

  return saveError ? <SaveErrorStrip /> : <PromptStrip onStep={onStep}>{children}</PromptStrip>;
}

const useStyles = createThemedStyles((palette) => ({
  strip: { flexDirection: 'row', height: TOUCH_TARGET_DP, gap: SPACING.xs },
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.warningSurface,
  },
  errorBanner: { backgroundColor: palette.dangerSurface },
  texts: { flex: 1 },
  caption: { lineHeight: 13 },
  step: { width: 92 },
  narrowStep: { width: 74 },
}));
