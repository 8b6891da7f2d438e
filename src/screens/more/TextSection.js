import { View } from 'react-native';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Typography } from '../../components/ui/Typography';

export function TextSection({ heading, text }) {
  return (
    <View>
      <SectionHeading variant="bodyBold">{heading}</SectionHeading>
      <Typography color="muted">{text}</Typography>
    </View>
  );
}
