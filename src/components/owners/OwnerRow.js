import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { LinkRow } from '../ui/MenuRow';
import { Typography } from '../ui/Typography';

/** Links to the player or team `owner`, a result of describeOwner. A deleted owner is only named. */
export function OwnerRow({ owner, descriptionPrefix }) {
  const navigation = useNavigation();
  const { ownerType, ownerId, name, description, deleted } = owner;

  if (deleted) {
    return (
      <View style={styles.deletedRow}>
        <Typography variant="bodyBold">{name}</Typography>
        <Typography variant="small" color="muted">{`Deleted ${ownerType}`}</Typography>
      </View>
    );
  }

  function openOwner() {
    if (ownerType === 'team') navigation.navigate('TeamDetail', { teamId: ownerId });
    else navigation.navigate('PlayerDetail', { playerId: ownerId });
  }
  return (
    <LinkRow
      icon={ownerType}
      label={name}
      description={joinParts(descriptionPrefix, description)}
      onPress={openOwner}
    />
  );
}

const styles = StyleSheet.create({ deletedRow: { paddingVertical: SPACING.sm } });
