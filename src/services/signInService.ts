import type { z } from 'zod';
import type {
  codeRequestSchema,
  confirmEmailSchema,
  resetPasswordSchema,
  SignedIn,
  signInSchema,
  signUpSchema,
  User,
} from '../../domain/auth';
import type { Stores } from '../stores';
import type { Http } from './http';
import type { Session } from './session';

const SIGN_OUT_TIMEOUT_MS = 4_000;

export function createSignInService(http: Http, stores: Stores, session: Session) {
  const enter = async (path: string, body: unknown) => session.begin(await http.post<SignedIn>(path, body));

  return {
    signUp: (body: z.input<typeof signUpSchema>) => enter('/auth/sign-up', body),
    signIn: (body: z.input<typeof signInSchema>) => enter('/auth/sign-in', body),
    resetPassword: (body: z.input<typeof resetPasswordSchema>) => enter('/auth/reset-password', body),
    requestCode: (body: z.input<typeof codeRequestSchema>) => http.post('/auth/code', body),

    async confirmEmail(body: z.input<typeof confirmEmailSchema>) {
      stores.session.getState().putUser(await http.post<User>('/auth/confirm-email', body));
    },

    /** Leaving this device always works, also when the server cannot be told. */
    async signOut() {
      await Promise.allSettled([
        http.send({ method: 'POST', path: '/auth/sign-out', body: {}, timeoutMs: SIGN_OUT_TIMEOUT_MS }),
      ]);
      session.end();
    },

    async signOutEverywhere() {
      await http.post('/auth/sign-out', { everywhere: true });
      session.end();
    },
  };
}
