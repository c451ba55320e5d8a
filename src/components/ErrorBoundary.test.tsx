import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { LocalizationProvider } from './LocalizationProvider';

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onError = jest.fn();
  const getContent = jest.fn((): string => {
    throw new Error('Simulated render failure');
  });
  function Child() {
    return <Text>{getContent()}</Text>;
  }
  render(
    <LocalizationProvider>
      <ErrorBoundary onError={onError}>
        <Child />
      </ErrorBoundary>
    </LocalizationProvider>,
  );
  return { onError, getContent };
}

it('reports a render error', () => {
  const { onError } = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(new Error('Simulated render failure'));
});

it('renders the children again on retry', () => {
  const { getContent } = renderFailingChild();
  getContent.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
