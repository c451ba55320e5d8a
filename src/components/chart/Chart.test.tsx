import { layOutView, renderInApp } from '@dev/testing/renderInApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand';

import { Chart } from './Chart';

const SERIES = [{ id: 'speed', x: [0, 100], y: [0, 200], color: 'blue' }];
const AXIS = {};
/** The plot spans x = 36 to 236 pt: 2 pt per unit. */
const SIZE = { width: 241, height: 120 };

async function renderChart(gaps?: { start: number; end: number }[]) {
  const cursor = createStore(() => 0);
  const onScrub = jest.fn();
  await renderInApp(
    <Chart
      series={SERIES}
      xAxis={AXIS}
      yAxis={AXIS}
      height={SIZE.height}
      gaps={gaps}
      accessibilityLabel="Speed"
      cursor={cursor}
      renderReadout={(x) => <Text testID="readout">{x}</Text>}
      onScrub={onScrub}
    />,
  );
  await layOutView('Speed', SIZE);
  return { cursor, onScrub };
}

function scrubTo(x: number): void {
  act(() => fireGestureHandler(getByGestureTestId('scrub:Speed'), [{ x: 40 }, { x: 50 }, { x }]));
}

it('moves the cursor with the finger', async () => {
  const { cursor, onScrub } = await renderChart();

  scrubTo(36 + 2 * 75);

  expect(cursor.getState()).toBe(75);
  expect(onScrub).toHaveBeenLastCalledWith(75);
});

it('keeps the cursor inside the plot', async () => {
  const { cursor } = await renderChart();

  scrubTo(900);

  expect(cursor.getState()).toBe(100);
});

it('shows a cursor that is moved from outside', async () => {
  const { cursor } = await renderChart();

  act(() => cursor.setState(25));

  expect(screen.getByTestId('readout')).toHaveTextContent('25');
  expect(screen.getByTestId('chartCursor')).toHaveStyle({ transform: [{ translateX: 86 }] });
});

it('does not render the plot when the cursor moves', async () => {
  await renderChart();
  const pathProps = screen.getByTestId('series:speed').props;

  scrubTo(136);

  expect(screen.getByTestId('series:speed').props).toBe(pathProps);
});

it('marks a gap and draws no line across it', async () => {
  await renderChart([{ start: 40, end: 60 }]);

  expect(screen.getByTestId('chartGap')).toBeOnTheScreen();
  expect(screen.getByTestId('series:speed').props.d).toMatch(/^M36,.*L116,.*M156,.*L236,/);
});

it('draws nothing after a gap that reaches the end', async () => {
  await renderChart([{ start: 40, end: 100 }]);

  expect(screen.getByTestId('series:speed').props.d).toMatch(/^M36,[^M]*L116,[^M]*$/);
});

it('lets a screen reader step the cursor', async () => {
  const { cursor } = await renderChart();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(cursor.getState()).toBe(5);
});
