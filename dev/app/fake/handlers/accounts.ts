import { accountChangesSchema, connectSchema, reconnectSchema } from '../../../../domain/account';
import { ApiError } from '../../../../src/services/apiError';
import { FAKE_BROKER, fakeAccount, fakeFigures, fakeId } from '../fixtures';
import { checked, pageFrom, type Routes } from '../routing';
import type { World } from '../world';

const NO_RULES = { protection: 'no_rules', protectionReason: 'no_rules' } as const;

function requirePassword(password: string | undefined) {
  if (password !== FAKE_BROKER.password) {
    throw new ApiError(422, password ? 'invalid_credentials' : 'password_needed');
  }
}

export const accountRoutes = ({ state, account, rulesOf, changeAccount, setAccounts }: World): Routes => ({
  'GET /servers': ({ query }) => ({
    items: [{ name: FAKE_BROKER.server }].filter(({ name }) =>
      name.toLowerCase().includes(String(query.q ?? '').toLowerCase()),
    ),
  }),

  'GET /accounts': ({ query }) => pageFrom(state.accounts, query),

  'POST /accounts'({ body }) {
    const { password, ...details } = checked(connectSchema, body);
    if (details.server !== FAKE_BROKER.server) throw new ApiError(422, 'unknown_server');
    requirePassword(password);
    const id = fakeId();
    const unguarded = { ...NO_RULES, rulesVersion: null, lossLimits: [] };
    const connected = fakeAccount({ id, ...details, ...fakeFigures([], '0', id), ...unguarded });
    setAccounts([...state.accounts, connected]);
    return connected;
  },

  'PATCH /accounts/:id': ({ body }, id) => changeAccount(id, checked(accountChangesSchema, body)),

  'DELETE /accounts/:id': (_call, id) => setAccounts(state.accounts.filter((other) => other !== account(id))),

  'POST /accounts/:id/disconnect': (_call, id) =>
    changeAccount(id, { status: 'disconnected', protection: 'blind', protectionReason: 'not_connected' }),

  'POST /accounts/:id/reconnect'({ body }, id) {
    const { password } = checked(reconnectSchema, body);
    if (password || !account(id).credentialRef) requirePassword(password);
    return changeAccount(id, {
      status: 'connected',
      failureReason: null,
      credentialRef: 'fake-credential',
      ...(rulesOf(id) ? { protection: 'protected', protectionReason: null } : NO_RULES),
    });
  },
});
