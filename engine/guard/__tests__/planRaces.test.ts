import { deskWith } from './desk';

const NETTING = { netting: true };

describe('a plan', () => {
  test('passes over a position that only the deals showed when it was made', () => {
    const desk = deskWith({});
    desk.lag('positions');
    desk.open('buy', 1);
    desk.plan({ levels: [['tp', 10, 100]] });
    desk.catchUp();
    expect(desk.plans.get('plan').status).toBe('pending');
  });

  test('still fires a level while only the deals show an addition', () => {
    const desk = deskWith({}, NETTING);
    desk.plan({ positionId: desk.open('buy', 1), levels: [['tp', 10, 50]] });
    desk.lag('positions');
    desk.open('buy', 2);
    desk.pips(10);
    desk.catchUp();
    expect(desk.closes).toEqual(['0.5 tp_level']);
  });

  test("does not take the trader's close, made while we were away, for its own", () => {
    const desk = deskWith({});
    const id = desk.open('buy', 1);
    desk.plan({ positionId: id, levels: [['sl', 10, 30]] });
    desk.stop();
    desk.close(id, { volume: 0.5 });
    desk.pips(-10);
    desk.start().pass(3_000);
    expect(desk.closes).toEqual(['0.3 sl_level']);
  });

  test('notes a level that is reached while a share closes all that is left', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    desk.plan({
      positionId: id,
      levels: [
        ['tp', 10, 30],
        ['tp', 20, 30],
      ],
    });
    desk.close(id, { volume: 0.9 });
    desk.answer = () => 10006;
    desk.pips(10, 20, 15);
    desk.open('buy', 2);
    desk.answer = () => undefined;
    desk.pass(1_000);
    expect(desk.closes).toEqual(['0.6 tp_level']);
  });

  test('that is stopped out also takes an addition that only the history shows', () => {
    const desk = deskWith({}, NETTING);
    desk.plan({ positionId: desk.open('buy', 1), levels: [['sl', 10, 100]] });
    desk.stop();
    desk.lag('positions');
    desk.open('buy', 2);
    desk.pips(-10);
    desk.historyHangs = true;
    desk.start().step({ type: 'history', deals: desk.deals });
    desk.catchUp();
    expect(desk.volumes).toEqual([]);
  });

  test('does not close twice when the list lags and the history is still being read', () => {
    const desk = deskWith({});
    const id = desk.open('buy', 1);
    desk.plan({ positionId: id, levels: [['tp', 10, 50]] });
    desk.answer = () => 'hold';
    desk.pips(10);
    desk.execute(desk.held[0].request, 0.3);
    Object.assign(desk, { historyHangs: true, answer: () => undefined }).lag('positions');
    desk.restart().pass(4_000);
    expect(desk.volumes).toEqual([0.5]);
  });

  test('passes over a position that was reversed and back before it was made, when those deals come', () => {
    const desk = deskWith({}, NETTING);
    const id = desk.open('buy', 1);
    desk.lag('deals');
    desk.reverse(id, 1);
    desk.reverse(id, 1);
    desk.plan({ levels: [['tp', 10, 100]] });
    desk.catchUp();
    expect(desk.plans.get('plan').status).toBe('pending');
  });

  test('made before the history is read passes over an older position that shows later', () => {
    const desk = deskWith({});
    desk.stop();
    desk.lag('positions');
    desk.open('buy', 1);
    desk.historyHangs = true;
    desk.start().pass(1);
    desk.plan({ levels: [['tp', 10, 100]] });
    desk.catchUp();
    expect(desk.plans.get('plan').status).toBe('pending');
  });

  test('whose attachment a crash lost does not fire its first level again', () => {
    const desk = deskWith({});
    desk.plan({ planId: 'wrong side', levels: [['tp', 1.09, 100, { triggerUnit: 'price' }]] });
    desk.plan({
      levels: [
        ['tp', 10, 50],
        ['tp', 20, 25],
      ],
    });
    desk.records = false;
    desk.open('buy', 1);
    desk.pips(10);
    desk.pass(1);
    desk.restart().pass(20_000);
    expect(desk.volumes).toEqual([0.5]);
    desk.pips(20);
    expect(desk.volumes).toEqual([0.25]);
  });

  test.each([false, true])(
    "goes on after a partial fill, whatever the last engine's close left (history hangs: %s)",
    (hangs) => {
      const desk = deskWith({});
      desk.plan({ positionId: desk.open('buy', 1), levels: [['tp', 10, 50]] });
      desk.answer = () => 'hold';
      desk.pips(10);
      desk.execute(desk.held[0].request, 0.1);
      desk.answer = (request) => desk.execute(request, Math.min(request.volume, 0.3));
      desk.historyHangs = hangs;
      desk.pass(100);
      desk.restart().pass(3_000);
      expect(desk.volumes).toEqual([0.5]);
    },
  );
});
