import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../../src/components/layout/CrashBoundary';
import { renderWithDevice } from '../support/renderWithDevice';

test('a screen that throws shows a message, and Try again renders it anew', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Screen = jest.fn(() => {
    throw new Error('render failure');
  });
  renderWithDevice(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  Screen.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(retryButton);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
