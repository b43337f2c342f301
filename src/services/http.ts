import { canEdit, type Stores } from '../stores';
import { ApiError } from './apiError';
import type { Session } from './session';
import type { ApiClient, ApiRequest, Query } from './types';

const READ_TIMEOUT_MS = 10_000;
const EDIT_TIMEOUT_MS = 20_000;

type Options = Partial<Pick<ApiRequest, 'query' | 'timeoutMs' | 'signal'>>;

/** The one door to the API. It adds the token, holds edits back while offline, and signs out on a 401. */
export function createHttp(api: ApiClient, stores: Stores, session: Session) {
  const currentToken = () => stores.session.getState().token;

  async function send<Answer>(request: Omit<ApiRequest, 'token'>): Promise<Answer> {
    const token = currentToken();
    try {
      const answer = await api.send<Answer>({ ...request, token });
      // An answer that outlived its session would otherwise land in the next user's stores.
      if (token !== currentToken()) throw new ApiError(401, 'unauthorized');
      return answer;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && token && token === currentToken())
        session.end();
      throw error;
    }
  }

  const edit =
    (method: ApiRequest['method']) =>
    async <Answer = void>(path: string, body: unknown = {}, options?: Options): Promise<Answer> => {
      if (!canEdit(stores.connection.getState())) throw ApiError.unanswered('offline');
      return send({ method, path, body, timeoutMs: EDIT_TIMEOUT_MS, ...options });
    };

  return {
    send,
    get: <Answer>(path: string, query?: Query, options?: Options) =>
      send<Answer>({ method: 'GET', path, query, timeoutMs: READ_TIMEOUT_MS, ...options }),
    post: edit('POST'),
    put: edit('PUT'),
    patch: edit('PATCH'),
    delete: edit('DELETE'),
  };
}

export type Http = ReturnType<typeof createHttp>;
