import { rehearse } from '../rehearsal';

test('a rehearsal reaches the closes of a level, a per-trade cap and a daily limit', () => {
  expect(rehearse(Date.UTC(2027, 0, 8, 10))).toMatchObject([
    { position: '1', volume: 0.25, price: 1.099 },
    { position: '2', volume: 1.5, price: 1.097 },
    { position: '3', volume: 0.5, price: 1.095 },
  ]);
});
