import fc from 'fast-check';
import { fakePosition } from '../../../../../dev/app/fake/fixtures';
import { fakeTrade } from '../../../../../dev/app/fake/handlers/trades';
import { createCamera } from '../camera';
import { candlePathsOf } from '../candlePaths';
import { fibLabelsOf } from '../drawingPaths';
import { pathOfSegments } from '../geometry';
import { gridOf, wallTimeOf } from '../grid';
import { stackLabels } from '../labelStack';
import { levelsOf } from '../levels';
import { needsOlderBars } from '../lookBack';
import { project, slotUnder } from '../projection';
import { seriesOf, slotAt, timeOfSlot, withLatest, withMinutes, withOlder } from '../series';
import { drawingPointAt, fibOf, shifted } from '../shapes';
import { placementOf } from '../sheet';
import { candlesAround, excursionsOf, projectTrade, reachesTrade, tradeGridOf } from '../tradeFrame';

const HOUR = 3_600_000;
const SIZE = { width: 800, height: 400 };
const START = Date.parse('2025-11-03T00:00:00Z');
const iso = (time) => new Date(time).toISOString();
const candle = (time, open = 1, high = open, low = open, close = open) => ({
  time: iso(time),
  open,
  high,
  low,
  close,
});
const page = (items, nextCursor = null) => ({ items, nextCursor });
const hours = (count, from = 0) =>
  Array.from({ length: count }, (_, index) => {
    const price = 100 + 10 * Math.sin((from + index) / 50);
    return candle(START + (from + index) * HOUR, price, price + 1, price - 1);
  });
const viewOf = (series, prices = null) => project(series, { rightSlot: 0, slotWidth: 10, prices }, SIZE);

describe('series', () => {
  test('a time belongs to the bar that holds it, and a weekend takes no room', () => {
    const series = seriesOf(
      'H4',
      page(['2025-11-07T14:00Z', '2025-11-07T18:00Z', '2025-11-09T22:00Z'].map((time) => candle(time))),
    );
    const slots = ['11-07T17:59:59.999', '11-07T18:00', '11-08T12:00', '11-10T01:59', '11-10T02:00'].map(
      (time) => slotAt(series, Date.parse(`2025-${time}Z`)),
    );
    expect(slots).toEqual([-2, -1, -1, 0, 1]);
    for (let slot = -50; slot < 50; slot++) expect(slotAt(series, timeOfSlot(series, slot))).toBe(slot);
  });

  test("live minutes extend the last bar, then open one on the broker's grid", () => {
    const series = seriesOf('D1', page([candle('2025-11-06T22:00Z', 5, 7, 4, 6)]));
    const minutes = [
      candle('2025-11-05T10:00Z', 99),
      candle('2025-11-07T21:59Z', 6, 8, 5, 7),
      candle('2025-11-09T22:05Z', 3),
    ];
    expect(withMinutes(series, minutes).bars).toEqual([
      { time: Date.parse('2025-11-06T22:00Z'), open: 5, high: 8, low: 4, close: 7 },
      { time: Date.parse('2025-11-09T22:00Z'), open: 3, high: 3, low: 3, close: 3 },
    ]);
  });

  test('newer bars are joined only where they overlap', () => {
    const series = seriesOf('H1', page(hours(10)));
    expect(withLatest(series, page(hours(5, 8))).bars).toEqual(seriesOf('H1', page(hours(13))).bars);
    expect(withLatest(series, page(hours(5, 11)))).toBeNull();
  });

  test("a live bar stays while the broker's history is behind it", () => {
    const series = withMinutes(seriesOf('H1', page(hours(10))), hours(1, 10));
    expect(withLatest(series, page(hours(5, 5))).bars).toEqual(seriesOf('H1', page(hours(11))).bars);
  });
});

describe('camera', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function cameraOver(series = seriesOf('H1', page(hours(2_000), 'more'))) {
    const camera = createCamera(series);
    camera.resize(SIZE);
    const afterFrame = () => (jest.advanceTimersToNextTimer(), camera.store.getState());
    return {
      camera,
      series,
      afterFrame,
      xOf: (hour) => {
        const { view } = camera.store.getState();
        return view.x(slotAt(view.series, START + hour * HOUR));
      },
    };
  }

  test('after any moves, the slid sheet covers the plot and shows a point where a redraw would', () => {
    const move = fc.oneof(
      fc.integer({ min: -300, max: 600 }).map((x) => (camera) => camera.panBy({ x, y: x / 5 })),
      fc.integer({ min: 5, max: 20 }).map((tenths) => (camera) => camera.zoomAt(300, tenths / 10)),
      fc.integer({ min: 5, max: 20 }).map((tenths) => (camera) => camera.stretchPrices(tenths / 10)),
    );
    const holds = fc.property(fc.array(move, { minLength: 10 }), (moves) => {
      const { camera, afterFrame } = cameraOver();
      for (const act of moves) {
        act(camera);
        const { sheet, view } = afterFrame();
        const { left, top, stretch } = placementOf(sheet, view);
        expect(left + sheet.x(view.toSlot)).toBeCloseTo(view.x(view.toSlot), 3);
        expect(top + sheet.y(100) * stretch).toBeCloseTo(view.y(100), 3);
        expect(
          Math.min(-left, -top, left + sheet.width - 800, top + sheet.height * stretch - 400),
        ).toBeGreaterThan(-0.001);
      }
      camera.stop();
    });
    fc.assert(holds, { seed: 6, numRuns: 20 });
  });

  test.each([300, 303, 305, 307])('the candle under a pointer at %d stays there throughout a zoom', (x) => {
    const { camera, afterFrame } = cameraOver();
    camera.panBy({ x: 0.3, y: 0 });
    const slots = Array.from(
      { length: 100 },
      () => (camera.zoomAt(x, 0.98), slotUnder(afterFrame().view, x)),
    );
    // The newest bar, slot 0, starts 48 points from the right edge, and bars are 8 apart.
    expect(new Set(slots)).toEqual(new Set([Math.round((x - 752.3) / 8)]));
  });

  test('a steady pan is redrawn on under one frame in twenty', () => {
    const { camera, afterFrame } = cameraOver();
    const sheets = new Set(
      Array.from({ length: 400 }, () => (camera.panBy({ x: 8, y: 0 }), afterFrame().sheet)),
    );
    expect(camera.store.getState().view.toSlot).toBe(-394);
    expect(sheets.size).toBeLessThan(20);
  });

  test('a tick during a pan shows once the view rests', () => {
    const { camera, series, afterFrame } = cameraOver();
    camera.panBy({ x: 8, y: 0 });
    const { sheet } = afterFrame();
    camera.show(withMinutes(series, [candle(START + 1_999 * HOUR, 777, 777, 777, 777)]));
    camera.panBy({ x: 8, y: 0 });
    expect(afterFrame().sheet).toBe(sheet);

    jest.runAllTimers();
    expect(camera.store.getState().moving).toBe(false);
    expect(camera.store.getState().sheet.series.bars.at(-1).close).toBe(777);
  });

  test('older bars move nothing, and a new bar moves the view only at the live edge', () => {
    const { camera, series, afterFrame, xOf } = cameraOver();
    const before = xOf(1_950);
    const longer = withOlder(series, page(hours(500, -500)));
    camera.show(longer);
    expect(xOf(1_950)).toBe(before);
    camera.show(withMinutes(longer, hours(1, 2_000)));
    expect(xOf(1_950)).toBeCloseTo(before - 8);

    camera.panBy({ x: 208, y: 0 });
    afterFrame();
    camera.show(withMinutes(longer, hours(2, 2_000)));
    expect(xOf(1_950)).toBeCloseTo(before + 200);
  });
});

describe('what is drawn', () => {
  test('a candle is a wick and a body around its slot', () => {
    const view = viewOf(
      seriesOf('H1', page([candle(START, 100, 300, 50, 200), candle(START + HOUR, 200, 200, 150, 150)])),
      [0, 400],
    );
    expect(candlePathsOf(view, 1)).toEqual({
      rising: 'M790 100h1v250h-1zM787 200h7v100h-7z',
      falling: 'M800 200h1v50h-1zM797 200h7v50h-7z',
    });
  });

  test('prices fit the bars in view, even when they have not moved', () => {
    const spiked = [candle(START - 99 * HOUR, 900), ...hours(81).map(({ time }) => candle(time, 20, 30, 10))];
    expect(viewOf(seriesOf('H1', page(spiked))).prices).toEqual([7.5, 32.5]);
    const flat = viewOf(seriesOf('H1', page([candle(START, 1.1)])));
    expect(flat.y(1.1)).toBeCloseTo(200);
    expect(gridOf(flat, 4).prices).toEqual([1.0999, 1.1, 1.1001]);
  });

  test('a daily bar goes by its trading day, and the axis marks months and years', () => {
    expect(iso(wallTimeOf(Date.parse('2025-11-09T22:00Z'), 'D1'))).toBe('2025-11-10T00:00:00.000Z');
    const days = Array.from({ length: 75 }, (_, day) => candle(START - 2 * HOUR + day * 24 * HOUR));
    const { times } = gridOf(viewOf(seriesOf('D1', page(days))), 2);
    expect(times.map(({ unit, wallTime }) => `${unit} ${iso(wallTime).slice(5, 10)}`)).toEqual([
      'day 11-16',
      'month 12-01',
      'day 12-16',
      'year 01-01',
      'day 01-16',
    ]);
  });

  test('a long line is cut to the sheet', () => {
    const lines = [
      [
        { x: -1e6, y: -5e5 },
        { x: 1e6, y: 5e5 },
      ],
      [
        { x: 0, y: -1 },
        { x: 9, y: -1 },
      ],
    ];
    expect(pathOfSegments(lines, SIZE)).toBe('M0 0L800 400');
  });

  test('labels at one price stack inside the plot, and the least important give way', () => {
    const labels = [...'abcdefg'].map((name) => ({ name, y: 59 }));
    const stackedIn = (height) => stackLabels(labels, 20, height).map(({ name, top }) => name + top);
    expect(stackedIn(60)).toEqual(['a0', 'b20', 'c40']);
    expect(stackedIn(140)).toEqual(['a40', 'b60', 'c80', 'd100', 'e120']);
    expect(stackedIn(240)).toHaveLength(6);
  });
});

describe('drawings', () => {
  const series = seriesOf(
    'H1',
    page(
      hours(400).map(({ time }) => candle(time, 200, 300, 100)),
      'more',
    ),
  );
  const view = viewOf(series, [0, 400]);
  const fib = {
    id: 'a',
    tool: 'fib',
    points: [
      { time: '2025-11-10T10:37:00.000Z', price: '100' },
      { time: '2025-11-10T15:00:00.000Z', price: '200' },
    ],
  };

  test('of two retracements in one place, only the later is labelled', () => {
    const labels = fibLabelsOf(
      [fib, { ...fib, id: 'b' }],
      viewOf(seriesOf('H1', page(hours(200))), [0, 400]),
      SIZE,
      [],
    );
    expect(labels.map(({ key }) => key[0])).toEqual(Array(7).fill('b'));
  });

  test('a retracement counts back from the end of the move', () => {
    expect(fibOf(fib, view).levels.map(({ price }) => price.toFixed(1))).toEqual([
      '200.0',
      '176.4',
      '161.8',
      '150.0',
      '138.2',
      '121.4',
      '100.0',
    ]);
  });

  test('a move on a longer timeframe keeps the minutes', () => {
    expect(shifted(fib, { x: 21, y: -10 }, view, 1).points[0]).toEqual({
      time: '2025-11-10T12:37:00.000Z',
      price: '110.0',
    });
  });

  test('the magnet pulls only a near point to the candle', () => {
    const priceAt = (y, magnet) => drawingPointAt({ x: 400, y }, view, { digits: 0, magnet }).price;
    expect([priceAt(90, false), priceAt(90, true), priceAt(50, true)]).toEqual(['310', '300', '350']);
  });

  test('a line that reaches past the loaded bars asks for older ones', () => {
    const long = { ...fib, points: [{ time: '2025-10-01T00:00:00.000Z', price: '1' }, fib.points[1]] };
    expect([needsOlderBars(view, [fib]), needsOlderBars(view, [long])]).toEqual([false, true]);
  });
});

describe('overlays', () => {
  test("shared levels show once, filled ones not at all, and Holdline's own only while it can close", () => {
    const shared = { sl: null, tp: null, guardPrice: '1.09' };
    const positions = [
      fakePosition({ ...shared, id: '1', planId: 'p', trailingStop: '1.095' }),
      fakePosition({ ...shared, id: '2', sl: '1.08' }),
    ];
    const levels = [
      { kind: 'tp', price: '1.11', filled: true },
      { kind: 'tp', price: '1.12', filled: false },
    ];
    const shown = (protection) =>
      levelsOf(positions, [{ id: 'p', levels }], protection).map(({ kind, price }) => `${kind} ${price}`);

    expect(shown('protected')).toEqual([
      'guard 1.09',
      'trailing 1.095',
      'entry 1.1',
      'entry 1.1',
      'sl 1.08',
      'planTp 1.12',
    ]);
    for (const protection of ['watch_only', 'blind'])
      expect(shown(protection)).toEqual(['entry 1.1', 'entry 1.1', 'sl 1.08']);
  });

  test("a sell's best price is below its entry, and an unknown one is not drawn", () => {
    const sell = fakeTrade({
      side: 'sell',
      filledOpen: '2400',
      pipSize: '0.1',
      mfePips: '50',
      maePips: null,
    });
    expect(excursionsOf(sell)).toEqual([{ kind: 'mfe', price: 2395 }]);
  });

  test('a trade gets the shortest timeframe that holds it, and never candles from before it', () => {
    const trade = fakeTrade({ openTime: '2025-11-10T10:00:00Z', closeTime: '2025-11-10T13:00:00Z' });
    expect(candlesAround(trade)).toEqual({ tf: 'M5', cursor: '2025-11-10T13:50:00.000Z', limit: 57 });
    const reaches = (time) => reachesTrade(seriesOf('M5', page([candle(time)])), trade);
    expect([reaches('2025-11-10T13:00Z'), reaches('2025-11-07T13:00Z')]).toEqual([true, false]);
  });

  test("a trade's chart that holds no round time labels the exit", () => {
    const trade = fakeTrade({ openTime: '2025-11-10T14:29:10Z', closeTime: '2025-11-10T14:29:40Z' });
    const minutes = Array.from({ length: 11 }, (_, index) => candle(`2025-11-10T14:${19 + index}Z`));
    const view = projectTrade(seriesOf('M1', page(minutes)), trade, { width: 200, height: 224 });
    expect(tradeGridOf(view, trade).times).toMatchObject([{ slot: 0, unit: 'time' }]);
  });
});
