import { settleReceipts } from '../closing/receipts';

test.each([
  ['in order', [0, 1, 2]],
  ['newest first', [2, 1, 0]],
])('the last request is settled by the last deal to come, with the deals %s', (_name, order) => {
  const sent = ['19', '7', '0.1'].map((volume, index) => ({ magic: '7', volume, sentAt: 10 * index }));
  const deals = sent.map(({ magic, volume, sentAt }) => ({ magic, volume, time: sentAt + 1 }));
  const notes = { receipts: sent };
  const awaited = order.map(
    (index) => (settleReceipts(notes, deals[index], 0), notes.receipts.includes(sent[2])),
  );
  expect(awaited).toEqual([true, true, false]);
  expect(notes.receipts).toEqual([]);
});
