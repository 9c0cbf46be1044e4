import { fireEvent, render, screen } from '@testing-library/react-native';

import { CrashBoundary } from './CrashBoundary';
import { Text } from './Text';

afterEach(() => jest.restoreAllMocks());

it('renders its children again after Retry', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
