import { useEffect, useEffectEvent } from 'react';
import type { Quote } from '../../../domain/market';
import type { ServerMessage } from '../../../domain/socket';
import { useDataLayer } from '../../contexts/ServicesContext';

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

/** Calls `listener` with each message of one type, for any of the user's accounts. */
export function useSocketMessage<Type extends ServerMessage['type']>(
  type: Type,
  listener: (message: MessageOf<Type>) => void,
): void {
  const { sync } = useDataLayer();
  const onMessage = useEffectEvent((message: ServerMessage) => {
    if (message.type === type) listener(message as MessageOf<Type>);
  });
  useEffect(() => sync.listen((message) => onMessage(message)), [sync]);
}

/** Follows a symbol's quotes while the component is mounted, through reconnects. */
export function useQuotes(
  accountId: string | undefined,
  symbol: string | undefined,
  onQuote: (quote: Quote) => void,
): void {
  const { sync } = useDataLayer();
  useSocketMessage('quote', (message) => {
    if (message.accountId === accountId && message.quote.symbol === symbol) onQuote(message.quote);
  });
  useEffect(() => {
    if (accountId && symbol) return sync.watchQuotes({ accountId, symbol });
  }, [sync, accountId, symbol]);
}
