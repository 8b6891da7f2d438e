import licenses from '../../../assets/licenses.json';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { LinkRow } from '../../components/ui/MenuRow';
import { useDialogs } from '../../context/DialogContext';

export function LicensesScreen({ navigation }) {
  const { showAlert } = useDialogs();
  return (
    <ScreenFrame title="Open-source licenses" onBack={navigation.goBack}>
      <RecordList
        items={licenses.packages}
        renderItem={({ id, license, textIndex }) => (
          <LinkRow
            label={id}
            description={license}
            onPress={() => showAlert({ title: id, message: licenses.texts[textIndex] })}
          />
        )}
      />
    </ScreenFrame>
  );
}
