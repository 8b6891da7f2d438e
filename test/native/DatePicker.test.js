import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/device/DatePicker';

const LATE_ON_APRIL_10 = new Date(2027, 3, 10, 23, 30);

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(<DatePicker label="Date" value="2027-04-01" colorScheme="light" onChange={onChange} />);
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS a picked time becomes its local date', () => {
  const onChange = renderPicker('ios');
  fireEvent(screen.getByLabelText('Date'), 'change', { nativeEvent: { timestamp: LATE_ON_APRIL_10.getTime() } });
  expect(onChange).toHaveBeenCalledWith('2027-04-10');
});

test('on Android the dialog opens on the current date and reports the picked one', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, LATE_ON_APRIL_10));
  const onChange = renderPicker('android');
  fireEvent.press(screen.getByRole('button', { name: 'Date, Apr 1, 2027' }));
  expect(openDialog).toHaveBeenCalledWith(expect.objectContaining({ value: new Date(2027, 3, 1) }));
  expect(onChange).toHaveBeenCalledWith('2027-04-10');
});
