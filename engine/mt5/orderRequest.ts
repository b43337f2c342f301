import type { OrderRequest } from '../broker';

export const Action = { Deal: 1, Stops: 6, Remove: 8 } as const;
export const OrderType = { Buy: 0, Sell: 1 } as const;

/** In points. A protective close wants out at whatever the market gives, so it invites no requote. */
export const DEVIATION = 10_000;
const MAX_COMMENT_LENGTH = 16;

export function toMt5Request(request: OrderRequest): Record<string, string | number> {
  switch (request.kind) {
    case 'close':
      return {
        action: Action.Deal,
        position: request.ticket,
        symbol: request.symbol,
        volume: request.volume,
        type: request.side === 'buy' ? OrderType.Sell : OrderType.Buy,
        type_filling: request.filling,
        price: request.price,
        deviation: DEVIATION,
        magic: request.magic,
        // The package refuses a long comment, and with it the close.
        comment: request.comment.replace(/[^ -~]/g, '').slice(0, MAX_COMMENT_LENGTH),
      };
    case 'cancel':
      return { action: Action.Remove, order: request.ticket };
    case 'stops':
      return {
        action: Action.Stops,
        position: request.ticket,
        symbol: request.symbol,
        sl: request.sl,
        tp: request.tp,
      };
  }
}
