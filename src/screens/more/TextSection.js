import { View } from 'react-native';
import { Typography } from '../../components/ui/Typography';

export function TextSection({ heading, text }) {
  return (
    <View>
      <Typography variant="bodyBold">{heading}</Typography>
      <Typography color="muted">{text}</Typography>
    </View>
  );
}
