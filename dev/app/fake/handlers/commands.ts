import { LOCK_KINDS, lockoutSchema, type LockKind } from '../../../../domain/account';
import { dec } from '../../../../domain/decimal';
import { rearmSchema } from '../../../../domain/firm/schema';
import { ApiError } from '../../../../src/services/apiError';
import { fakeFigures, fakeLocks } from '../fixtures';
import { checked, type Routes } from '../routing';
import type { World } from '../world';

export function commandRoutes({ account, tick }: World): Routes {
  const locksBut = (id: string, kind: LockKind) => account(id).locks.filter((lock) => lock.kind !== kind);
  const unlock = (id: string, kind: LockKind) => tick(id, fakeLocks(...locksBut(id, kind)));

  function lock(id: string, kind: LockKind, until: string | null) {
    const locks = [...locksBut(id, kind), { kind, until }];
    return tick(
      id,
      fakeLocks(...locks.sort((a, b) => LOCK_KINDS.indexOf(a.kind) - LOCK_KINDS.indexOf(b.kind))),
    );
  }

  return {
    'POST /accounts/:id/flatten'(_call, id) {
      const { protection, day } = account(id);
      if (protection === 'watch_only') throw new ApiError(409, 'watch_only');
      const realized = dec(day?.realizedPnl ?? 0).plus(day?.floatingPnl ?? 0);
      return tick(id, { ...fakeFigures([], realized.toString(), id), pendingOrders: 0 });
    },

    'POST /accounts/:id/pause': (_call, id) => lock(id, 'manual', null),
    'POST /accounts/:id/lockout': ({ body }, id) => lock(id, 'self', checked(lockoutSchema, body).until),

    'POST /accounts/:id/resume'(_call, id) {
      if (locksBut(id, 'manual').length > 0) throw new ApiError(409, 'locked');
      return unlock(id, 'manual');
    },

    'POST /accounts/:id/rearm'({ body }, id) {
      checked(rearmSchema, body);
      return unlock(id, 'overall');
    },
  };
}
