import { fakeTrade } from '../../../../../dev/app/fake/handlers/trades';
import { createChart } from '../chart';
import { actionOfKey } from '../keys';
import { seriesOf } from '../series';
import { createSketch } from '../sketch';
import { tradeMarkOf } from '../tradeMarks';

const trade = fakeTrade();

/** One candle, which holds the trade's exit at its middle: 48 points from the right edge, halfway down. */
function chartOfTrade() {
  const candle = { time: trade.closeTime, open: '1.1013', high: '1.1023', low: '1.1003', close: '1.1013' };
  const chart = createChart(seriesOf('M1', { items: [candle], nextCursor: null }), createSketch({}));
  chart.camera.resize({ width: 800, height: 400 });
  chart.controls.showMarks([tradeMarkOf(trade)]);
  return chart;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tapped trade stays chosen when trades are read again, until it is no longer marked', () => {
  const { controls } = chartOfTrade();
  controls.tap({ x: 752, y: 200 }, 'finger');
  controls.showMarks([fakeTrade({ id: '4002' }), { ...trade, pnl: '240' }].map(tradeMarkOf));
  expect(controls.store.getState().trade).toMatchObject({ id: trade.id, pnl: '240' });

  controls.showMarks([]);
  expect(controls.store.getState().trade).toBeNull();
});

test('an arrow key moves the view, and so holds live prices back, only at the edge', () => {
  const chart = chartOfTrade();
  const movesView = (shift) => {
    actionOfKey(chart, { key: 'ArrowRight', shift })();
    jest.advanceTimersByTime(20);
    return chart.camera.store.getState().moving;
  };
  expect([movesView(false), movesView(true)]).toEqual([false, true]);
});
