import type { z } from 'zod';
import type { changePasswordSchema, User, UserChanges } from '../../domain/auth';
import type { Stores } from '../stores';
import type { Http } from './http';
import type { Session } from './session';

export function createUserService(http: Http, stores: Stores, session: Session) {
  const keep = (user: User) => stores.session.getState().putUser(user);

  return {
    refresh: () => http.get<User>('/me').then(keep),
    update: (changes: UserChanges) => http.patch<User>('/me', changes).then(keep),
    changePassword: (body: z.input<typeof changePasswordSchema>) => http.put('/me/password', body),
    registerPushDevice: (token: string) => http.put('/me/push-device', { token }),

    async remove() {
      await http.delete('/me');
      session.end();
    },
  };
}
