import type { Account } from '../../../domain/account';
import { dec } from '../../../domain/decimal';
import {
  ACCOUNT_ID,
  fakeAccount,
  fakeEvent,
  fakeFigures,
  fakeId,
  fakeLocks,
  fakePosition,
  minutesFromNow,
  type FakeState,
  type ScriptStep,
} from '../fake';

/** An account in each of the states that the screens have to show. */
export function demoState(): Partial<FakeState> {
  let login = 70010001;
  const another = (label: string, changes: Partial<Account>) =>
    fakeAccount({ id: fakeId(), label, login: String(++login), ...changes });

  const until = minutesFromNow(24);
  const pausedAt = minutesFromNow(-6);
  const cooling = another('Funded swing', {
    kind: 'funded',
    ...fakeFigures([], '-285'),
    ...fakeLocks({ kind: 'streak', since: pausedAt, until }),
  });
  const blind = another('Gold scalping', { protection: 'blind', protectionReason: 'feed_lost' });

  return {
    accounts: [
      fakeAccount(),
      cooling,
      blind,
      another('Investor login', { protection: 'watch_only', protectionReason: 'investor_password' }),
      another('Personal', {
        kind: 'personal',
        protection: 'no_rules',
        protectionReason: 'no_rules',
        rulesVersion: null,
        lossLimits: [],
      }),
      another('Verification phase', {
        status: 'failed',
        failureReason: 'invalid_credentials',
        credentialRef: null,
        protection: 'blind',
        protectionReason: 'password_changed',
      }),
    ],
    events: [
      fakeEvent({ accountId: blind.id, code: 'protection_lost', params: { reason: 'feed_lost' } }),
      fakeEvent({ accountId: cooling.id, at: pausedAt, code: 'streak_paused', params: { losses: 3, until } }),
    ],
  };
}

const TICKS = 120;

/** The first account's position drifts down for half a minute, until the daily limit closes it. */
export function demoScript(): ScriptStep[] {
  const position = fakePosition({ sl: null });
  const ticks = Array.from({ length: TICKS }, (_, index): ScriptStep => {
    const pnl = Math.round(-90 - (320 * index) / TICKS + 20 * Math.sin(index / 3));
    const currentPrice = dec(pnl).shiftedBy(-5).plus(position.openPrice).toString();
    const figures = fakeFigures([{ ...position, currentPrice, floatingPnl: String(pnl) }]);
    return { afterMs: 250, act: ({ tick }) => tick(ACCOUNT_ID, figures) };
  });

  const breach: ScriptStep = {
    afterMs: 250,
    act({ tick, raise }) {
      const figures = fakeFigures([], '-501');
      const until = figures.day.resetsAt;
      const { id, symbol, side, volume } = position;
      const closed = { positionId: id, tradeId: id, symbol, side, volume, price: '1.09559', pnl: '-441' };
      tick(ACCOUNT_ID, { ...figures, ...fakeLocks({ kind: 'daily', cause: 'daily_loss', until }) });
      raise({
        code: 'daily_loss_breach',
        params: { currency: 'USD', watchOnly: false, pnl: '-501', limit: '500' },
        latencyMs: 1,
        latencyMicros: 420,
      });
      raise({ code: 'locked', params: { kind: 'daily', until } });
      raise({
        code: 'position_closed',
        params: { ...closed, currency: 'USD', reason: 'daily_loss', partial: false },
      });
      raise({ code: 'flat', params: { reason: 'daily_loss', tookMs: 58 } });
    },
  };

  return [...ticks, breach];
}
