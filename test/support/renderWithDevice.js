import { render } from '@testing-library/react-native';
import { ServiceProvider } from '../../src/context/ServiceContext';
import { createMemoryDevice } from './createMemoryDevice';

export function renderWithDevice(element, deviceOverrides) {
  const device = createMemoryDevice(deviceOverrides);
  return render(element, { wrapper: ({ children }) => <ServiceProvider device={device}>{children}</ServiceProvider> });
}
