import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { DialogCard } from '../../src/components/dialogs/DialogCard';
import { FieldMessage } from '../../src/components/ui/Field';
import { ListCard } from '../../src/components/ui/ListCard';
import { LiveRegion } from '../../src/components/ui/LiveRegion';
import { Stepper } from '../../src/components/ui/Stepper';
import { ScreenFocusContext } from '../../src/context/ScreenFocusContext';
import { screenReader } from '../../src/device/screenReader';
import { renderWithDevice } from '../support/renderWithDevice';

const renderElement = (element) => renderWithDevice(element, { screenReader });

const listAnnouncements = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('an error is announced when it appears', () => {
  renderElement(<FieldMessage error="Enter a title." />);
  expect(listAnnouncements()).toEqual(['Enter a title.']);
});

test('an error on a covered screen is not announced', () => {
  renderElement(
    <ScreenFocusContext value={false}>
      <FieldMessage error="Enter a title." />
    </ScreenFocusContext>,
  );
  expect(listAnnouncements()).toEqual([]);
});

test.each([
  ['ios', ['2 of 3']],
  ['android', []],
])('on %s a changed live region makes the announcements %j', (platform, expectedAnnouncements) => {
  jest.replaceProperty(Platform, 'OS', platform);
  renderElement(<LiveRegion text="1 of 3" />);
  screen.rerender(<LiveRegion text="2 of 3" />);
  expect(listAnnouncements()).toEqual(expectedAnnouncements);
});

test('a stepper announces its new value', async () => {
  renderElement(<Stepper label="Goals" value={2} onChange={jest.fn()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Increase Goals' }));
  expect(listAnnouncements()).toEqual(['3']);
});

test('a dialog moves the focus to its title once', () => {
  renderElement(<DialogCard title="Set clock" />);
  fireEvent(screen.getByRole('heading'), 'layout');
  fireEvent(screen.getByRole('heading'), 'layout');
  expect(
    AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([element, type]) => [element.props.children, type]),
  ).toEqual([['Set clock', 'focus']]);
});

test('the selected row of a list says so', () => {
  renderElement(<ListCard title="Lakeview" isSelected />);
  expect(screen.getByRole('button', { name: 'Lakeview' })).toBeSelected();
});
