import { useServiceContext } from '../../../src/context/ServiceContext';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { savePlayer } from '../../../src/services/playerService';
import { DualStepperDial } from '../../components/DualStepperDial';
import { useChoiceMenu } from '../../hooks/useChoiceMenu';
import { POSITION_OPTIONS, splitJersey, stepJerseyDigit } from '../../models/playerInput';

const DIGIT_LABELS = ['first digit', 'last digit'];

/** Sets the jersey of `playerId`. With `isNew` it then asks for the role and creates the player. */
export function JerseyScreen({ navigation, route }) {
  const { playerId, isNew = false, jerseyText = '0' } = route.params;
  const context = useServiceContext();
  const showChoices = useChoiceMenu();
  const [submitPlayer] = useAsyncAction(async (changes) => {
    await savePlayer(context, { id: playerId, jerseyText, ...changes });
    navigation.goBack();
  });

  function confirmJersey() {
    if (isNew) showChoices(`Role of #${jerseyText}`, POSITION_OPTIONS, (position) => submitPlayer({ position }));
    else submitPlayer();
  }

  const columns = splitJersey(jerseyText).map((digit, digitIndex) => ({
    label: DIGIT_LABELS[digitIndex],
    text: digit || '#',
    onStep: (step) => navigation.setParams({ jerseyText: stepJerseyDigit(jerseyText, digitIndex, step) }),
  }));

  return (
    <DualStepperDial
      title="Jersey"
      valueLabel={`Jersey ${jerseyText}`}
      columns={columns}
      onBack={navigation.goBack}
      onDone={confirmJersey}
    />
  );
}
