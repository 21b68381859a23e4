import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { BarChart } from '@/components/charts/BarChart';
import { getValueDomain, listLabelledIndexes } from '@/components/charts/plotScale';
import { LocaleProvider } from '@/lib/i18n/LocaleProvider';

const CHART_DATA = {
  categories: ['Jan', 'Feb'],
  series: [
    { name: 'Earned', color: 'blue', values: [1200, 30] },
    { name: 'Saved', color: 'green', values: [200, -10] },
  ],
};

function renderChart(props = {}) {
  render(<BarChart label="Coins" {...CHART_DATA} {...props} />, { wrapper: LocaleProvider });
  return screen.findByRole('img');
}

// Transforming victory-native on a cold cache can outlast the timeout of waitFor.
beforeAll(() => void jest.requireActual('victory-native'));

test('a screen reader gets every value', async () => {
  expect(await renderChart()).toHaveAccessibleName(
    'Coins. Jan: Earned 1,200, Saved 200. Feb: Earned 30, Saved -10',
  );
});

test.each([false, true])(
  'with isStacked=%s, each value is a bar in the color of its series',
  async (isStacked) => {
    fireEvent(await renderChart({ isStacked }), 'layout', { nativeEvent: { layout: { width: 300 } } });
    await waitFor(() => {
      const colors = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill);
      expect(colors.sort()).toEqual(['blue', 'blue', 'green', 'green']);
    });
  },
);

test('the value axis of a stacked chart covers the totals', () => {
  expect(getValueDomain({ ...CHART_DATA, isStacked: true }, 4)).toEqual([-10, 1400]);
});

test('the latest category keeps its label when labels are thinned out', () => {
  expect(listLabelledIndexes(8, 3)).toEqual([1, 4, 7]);
});
