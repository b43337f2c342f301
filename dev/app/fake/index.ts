import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../../src/services/apiError';
import { openSession } from '../../../src/services/session';
import type { ApiRequest, Services } from '../../../src/services/types';
import { createStores } from '../../../src/stores';
import { FAKE_TOKEN, isPublic } from './handlers/auth';
import { createRoutes } from './handlers';
import { answer } from './routing';
import { createWorld, type FakeState, type World } from './world';

export * from './fixtures';
export type { FakeState } from './world';

const FAULTS = {
  unauthorized: () => new ApiError(401, 'unauthorized'),
  invalid_credentials: () => new ApiError(422, 'invalid_credentials'),
  unknown_server: () => new ApiError(422, 'unknown_server'),
  connect_timeout: () => new ApiError(422, 'timeout'),
  server_error: () => new ApiError(500, 'internal'),
  timeout: () => ApiError.unanswered('request_timeout'),
  network: () => ApiError.unanswered('network'),
};

export interface ScriptStep {
  afterMs: number;
  act(world: World): void;
}

/** The API and its socket, in memory. */
export function createFake(given: Partial<FakeState> = {}) {
  const world = createWorld(given);
  const routes = createRoutes(world);
  const requests: ApiRequest[] = [];
  let faults: { route: string | RegExp; error: ApiError }[] = [];
  let storedToken: string | null = null;

  const services: Services = {
    api: {
      async send<Answer>(request: ApiRequest) {
        requests.push(request);
        await Promise.resolve();
        const fault = faults.find(({ route }) => `${request.method} ${request.path}`.match(route));
        if (fault) throw fault.error;
        if (request.token !== FAKE_TOKEN && !isPublic(request.path)) throw FAULTS.unauthorized();
        return structuredClone(await answer(routes, request)) as Answer;
      },
    },
    realtime: world.socket.realtime,
    tokenStorage: {
      read: () => storedToken,
      write: (token) => void (storedToken = token),
      clear: () => void (storedToken = null),
    },
  };

  return {
    ...world,
    services,
    /** Replace one to give a route another answer. */
    routes,
    requests,

    /** Leaves the device as a sign-in would, with nothing else cached, for the next launch to find. */
    signIn() {
      storedToken = null;
      const session = openSession(services.tokenStorage, createStores(), new QueryClient());
      session.begin({ token: FAKE_TOKEN, user: world.state.user });
    },

    /** Fails every request whose `METHOD /path` matches `route`, until `heal`. */
    fail(fault: keyof typeof FAULTS | ApiError, route: string | RegExp = '') {
      faults.unshift({ route, error: typeof fault === 'string' ? FAULTS[fault]() : fault });
    },
    heal: () => void (faults = []),

    async play(script: ScriptStep[]) {
      for (const { afterMs, act } of script) {
        await new Promise((resolve) => setTimeout(resolve, afterMs));
        act(world);
      }
    },
  };
}

export type Fake = ReturnType<typeof createFake>;
