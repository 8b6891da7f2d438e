import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MultiTouchArea } from '../../src/components/live/MultiTouchArea';
import { Touchable } from '../../src/components/ui/Touchable';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

function renderButton({ disabled } = {}) {
  const onPress = jest.fn();
  render(
    <MultiTouchArea>
      <Touchable label="Goal" disabled={disabled} onPress={onPress} />
    </MultiTouchArea>,
  );
  return { button: screen.getByRole('button', { name: 'Goal' }), onPress };
}

test('VoiceOver’s activation calls onPress', () => {
  const { button, onPress } = renderButton();
  fireEvent(button, 'accessibilityTap');
  expect(onPress.mock.calls).toEqual([[]]);
});

test('TalkBack’s click calls onPress', () => {
  const { button, onPress } = renderButton();
  fireEvent(button, 'click', { nativeEvent: {} });
  expect(onPress.mock.calls).toEqual([[]]);
});

test('the view is focusable, without which Android sends no click', () => {
  expect(renderButton().button).toHaveProp('tabIndex', 0);
});

test('a pointer’s click is left to the gesture', () => {
  const { button, onPress } = renderButton();
  fireEvent(button, 'click', { nativeEvent: { pointerType: 'touch' } });
  expect(onPress).not.toHaveBeenCalled();
});

test('a disabled control ignores an activation', () => {
  const { button, onPress } = renderButton({ disabled: true });
  act(() => button.props.onAccessibilityTap());
  expect(button).toBeDisabled();
  expect(onPress).not.toHaveBeenCalled();
});
