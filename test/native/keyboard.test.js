import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { DialogOverlay } from '../../src/components/dialogs/DialogOverlay';
import { FormScrollView } from '../../src/components/layout/FormScrollView';
import { Stepper } from '../../src/components/ui/Stepper';
import { TextField } from '../../src/components/ui/TextField';
import { renderWithDevice } from '../support/renderWithDevice';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

/** Shows the keyboard over a 300 dp scroll view whose focused input is 96 dp tall at `inputTop`. Returns `scrollTo`. */
function showKeyboard(inputTop) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  const input = { measureLayout: (_ancestor, onMeasured) => onMeasured(0, inputTop, 300, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderWithDevice(<FormScrollView aria-label="Form" />);
  fireEvent(screen.getByLabelText('Form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  const [, handleKeyboardShown] = addListener.mock.calls.find(([eventName]) => eventName === 'keyboardDidShow');
  handleKeyboardShown();
  return ScrollView.prototype.scrollTo;
}

test('an input under the keyboard is scrolled into view with room for its error', () => {
  expect(showKeyboard(500)).toHaveBeenCalledWith({ y: 500 + 96 + 48 - 300 });
});

test('an input above the keyboard is not scrolled', () => {
  expect(showKeyboard(100)).not.toHaveBeenCalled();
});

test.each([
  ['stepper', <Stepper key="stepper" label="Number" value={0} />],
  ['numeric field', <TextField key="field" label="Number" inputMode="numeric" value="" />],
])('a %s has a Done key', async (_name, element) => {
  renderWithDevice(element);
  expect(await screen.findByLabelText('Number')).toHaveProp('enterKeyHint', 'done');
});

test('a tap outside a dialog closes only the keyboard while that is visible', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const onDismiss = jest.fn();
  renderWithDevice(<DialogOverlay isTopmost onDismiss={onDismiss} />);
  fireEvent.press(screen.root.findByProps({ tabIndex: -1 }));
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onDismiss).not.toHaveBeenCalled();
});
