import { fireEvent, render, screen } from '@testing-library/react-native';
import { TappableField } from '../../src/components/shots/TappableField';
import { findShotZone } from '../../src/models/shots/shotZones';

function renderField(handlers) {
  render(<TappableField discipline="boys" outcome="goal" bounds={{ width: 360, height: 500 }} {...handlers} />);
  return screen.getByRole('button', { name: 'Field' });
}

test('a touch picks the location at which it started', () => {
  const onPick = jest.fn();
  const field = renderField({ onPick });
  fireEvent(field, 'responderGrant', { nativeEvent: { locationX: 180, locationY: 256 } });
  fireEvent(field, 'responderRelease', { nativeEvent: { locationX: 5, locationY: 5 } });
  expect(findShotZone('boys', onPick.mock.lastCall[0]).label).toBe('Slot');
});

test.each(['accessibilityTap', 'accessibilityAction'])('%s calls onActivate', (eventName) => {
  const onActivate = jest.fn();
  fireEvent(renderField({ onActivate }), eventName, { nativeEvent: { actionName: 'activate' } });
  expect(onActivate).toHaveBeenCalledTimes(1);
});
