import {
  changePasswordSchema,
  codeRequestSchema,
  confirmEmailSchema,
  pushDeviceSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  userChangesSchema,
} from '../../../../domain/auth';
import { ApiError } from '../../../../src/services/apiError';
import { FAKE_LOGIN, fakeUser } from '../fixtures';
import { checked, type Routes } from '../routing';
import type { World } from '../world';

export const FAKE_TOKEN = 'fake-token';

export const isPublic = (path: string) => /^\/auth\/(sign-up|sign-in|code|reset-password)$/.test(path);

export function authRoutes({ state }: World): Routes {
  const signedIn = () => ({ token: FAKE_TOKEN, user: state.user });
  const requireCode = (code: string, status: number) => {
    if (code !== FAKE_LOGIN.code) throw new ApiError(status, 'wrong_code');
  };
  const forgetData = () => void Object.assign(state, { accounts: [], rules: [], plans: [], events: [] });

  return {
    'POST /auth/sign-up'({ body }) {
      const { email, password, language = 'en' } = checked(signUpSchema, body);
      if (email === state.user.email) throw new ApiError(409, 'email_taken');
      forgetData();
      Object.assign(state, { password, user: fakeUser({ email, language, emailConfirmed: false }) });
      return signedIn();
    },

    'POST /auth/sign-in'({ body }) {
      const { email, password, code } = checked(signInSchema, body);
      if (code) requireCode(code, 401);
      else if (email !== state.user.email || password !== state.password) {
        throw new ApiError(401, 'wrong_credentials');
      }
      return signedIn();
    },

    'POST /auth/reset-password'({ body }) {
      const { code, password } = checked(resetPasswordSchema, body);
      requireCode(code, 422);
      state.password = password;
      return signedIn();
    },

    'POST /auth/confirm-email'({ body }) {
      requireCode(checked(confirmEmailSchema, body).code, 422);
      return Object.assign(state.user, { emailConfirmed: true });
    },

    'PUT /me/password'({ body }) {
      const { currentPassword, password } = checked(changePasswordSchema, body);
      if (state.user.hasPassword && currentPassword !== state.password) {
        throw new ApiError(422, 'invalid_input', { currentPassword: 'wrong_password' });
      }
      state.password = password;
      state.user.hasPassword = true;
    },

    'POST /auth/code': ({ body }) => void checked(codeRequestSchema, body),
    'POST /auth/sign-out': () => undefined,
    'GET /me': () => state.user,
    'PATCH /me': ({ body }) => Object.assign(state.user, checked(userChangesSchema, body)),
    'DELETE /me': forgetData,
    'PUT /me/push-device': ({ body }) => void checked(pushDeviceSchema, body),
  };
}
