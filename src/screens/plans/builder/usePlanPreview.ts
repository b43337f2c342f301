import { startTransition, useState } from 'react';
import { dec, floorToStep, ZERO, type Decimal } from '../../../../domain/decimal';
import { optionalInput, priceInput } from '../../../../domain/fields';
import type { Quote, Side } from '../../../../domain/market';
import { ladderOf, type LadderTrade } from '../../../../domain/plans/ladder';
import { movedInFavour, type VolumeRules } from '../../../../domain/plans/levels';
import { activationInput } from '../../../../domain/plans/schema';
import { useAccount, useQuotes } from '../../../hooks/data';
import { usePosition } from '../../../hooks/plans/usePosition';
import { problemsAt } from './planForm';
import type { PlanEditor } from './usePlanEditor';

const entryInput = optionalInput(priceInput);

const isTradable = (lots: string, { volumeMin, volumeStep }: VolumeRules) =>
  dec(lots).gte(volumeMin) && floorToStep(dec(lots), volumeStep).eq(lots);

/** It opens a spread behind its entry, and that is where a trail starts from. */
const freshTrade = (side: Side, entry: Decimal, spread: Decimal, lots: Decimal): LadderTrade => ({
  entry,
  current: movedInFavour(side, entry, spread.negated()),
  base: lots,
  held: lots,
  trailStop: null,
  breakEvenActive: false,
});

/** The trade that a plan with no position is shown on: typed lots, at a typed price or the market's. */
function useSupposedTrade({ accountId, values, position, symbol: { data: symbol } }: PlanEditor) {
  const [lotsText, setLotsText] = useState('1');
  const [typedEntry, setTypedEntry] = useState({ symbol: '', text: '' });
  const [quote, setQuote] = useState<Quote>();
  useQuotes(accountId, position ? undefined : symbol?.name, (next) => startTransition(() => setQuote(next)));

  const { bid, ask } = (quote?.symbol === symbol?.name ? quote : symbol) ?? {};
  const market = values.side === 'buy' ? ask : bid;
  const spread = bid && ask ? dec(ask).minus(bid) : ZERO;
  const entryText = typedEntry.symbol === values.symbol ? typedEntry.text : '';
  const lots = priceInput.safeParse(lotsText);
  const entry = entryInput.safeParse(entryText);
  const offStep = Boolean(symbol && lots.data && !isTradable(lots.data, symbol));
  const price = entry.success ? (entry.data ?? market) : null;

  return {
    trade:
      price && lots.data && !offStep ? freshTrade(values.side, dec(price), spread, dec(lots.data)) : null,
    lots: { text: lotsText, setText: setLotsText, problem: lots.error?.issues[0]?.message, offStep },
    entry: {
      text: entryText,
      setText: (text: string) => setTypedEntry({ symbol: values.symbol, text }),
      problem: entry.error?.issues[0]?.message,
      market,
    },
  };
}

export function usePlanPreview(editor: PlanEditor) {
  const { accountId, values, levels, attached, positionId, entry, pipSize } = editor;
  const { side } = values;
  const symbol = editor.symbol.data;
  const currency = useAccount(accountId, (account) => account.currency);
  const { trade: supposedTrade, ...supposed } = useSupposedTrade(editor);
  const live = usePosition(accountId, positionId, (position) => position);

  const trade: LadderTrade | null =
    live && entry
      ? {
          entry,
          current: dec(live.currentPrice),
          base: dec(attached?.volume ?? live.volume),
          held: dec(live.volume),
          trailStop: attached && live.trailingStop ? dec(live.trailingStop) : null,
          breakEvenActive: attached?.breakEvenActive ?? false,
        }
      : supposedTrade;
  if (!trade || !symbol || !pipSize) return { supposed, currency, worked: null };

  const wrongAtEntry = problemsAt({ entry: trade.entry, pipSize }, side, levels);
  const plan = {
    side,
    pipSize,
    levels: levels.filter(({ kind, row }) => !wrongAtEntry[`${kind}.${row}.trigger`]),
    trailDistancePips: values.trailing ? (priceInput.safeParse(values.trailDistancePips).data ?? null) : null,
    trailActivationPips: activationInput.safeParse(values.trailActivationPips).data ?? null,
  };
  const ladder = ladderOf(plan, trade, symbol);
  return { supposed, currency, worked: { ladder, trade, wrongAtEntry, digits: symbol.digits } };
}

export type PlanPreview = ReturnType<typeof usePlanPreview>;
export type WorkedPreview = NonNullable<PlanPreview['worked']>;
