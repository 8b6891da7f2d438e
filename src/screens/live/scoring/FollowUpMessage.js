import { View } from 'react-native';
import { Typography } from '../../../components/ui/Typography';
import { useAnnouncement } from '../../../hooks/useScreenReader';

/** Confirms a recorded action, and says what to tap next. */
export function FollowUpMessage({ confirmation, instruction, style }) {
  useAnnouncement(`${confirmation}. ${instruction}`);
  return (
    <View accessible role="alert" style={style}>
      <Typography variant="small" color="success" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {confirmation}
      </Typography>
      <Typography variant="bodyBold" color="success" maxFontSizeMultiplier={1.15}>
        {instruction}
      </Typography>
    </View>
  );
}
