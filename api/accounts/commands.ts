import { lockoutSchema, type AccountLive } from '../../domain/account';
import { correctionsSchema, rearmSchema } from '../../domain/firm/schema';
import { rulesPreviewSchema } from '../../domain/rules';
import type { Routes } from '../context';
import type { EngineCall } from '../engines/engines';
import { onAccount } from './routes';
import { ownedAccount } from './store';
import { toAccount } from './view';

/** None of these is rate-limited: nothing may stand between a trader and a flatten. */
export const commandRoutes: Routes = async (app, { db, urgentDb, engines }) => {
  async function command(
    { user, params }: { user: { id: string }; params: { id: string } },
    call: EngineCall<AccountLive>,
    pool = db,
  ) {
    const account = await ownedAccount(pool, user.id, params.id);
    return toAccount(account, await engines.call(account, call));
  }

  app.post(
    '/accounts/:id/flatten',
    {
      config: { urgent: true },
      schema: { ...onAccount, summary: 'Close every position and cancel every pending order' },
    },
    (request) => command(request, (engine, ref) => engine.flatten.mutate(ref), urgentDb),
  );

  app.post(
    '/accounts/:id/pause',
    { schema: { ...onAccount, summary: 'Pause trading until you resume it' } },
    (request) => command(request, (engine, ref) => engine.pause.mutate(ref)),
  );

  app.post(
    '/accounts/:id/resume',
    { schema: { ...onAccount, summary: 'End a manual pause; any other lock answers 409' } },
    (request) => command(request, (engine, ref) => engine.resume.mutate(ref)),
  );

  app.post(
    '/accounts/:id/lockout',
    { schema: { ...onAccount, summary: 'Lock yourself out, which cannot be undone', body: lockoutSchema } },
    (request) =>
      command(request, (engine, ref) =>
        engine.lockOut.mutate({ ...ref, until: Date.parse(request.body.until) }),
      ),
  );

  app.post(
    '/accounts/:id/rearm',
    { schema: { ...onAccount, summary: 'Lift an overall lock, with a smaller margin', body: rearmSchema } },
    (request) => command(request, (engine, ref) => engine.rearm.mutate({ ...request.body, ...ref })),
  );

  app.post(
    '/accounts/:id/corrections',
    {
      schema: { ...onAccount, summary: "Correct figures from the firm's dashboard", body: correctionsSchema },
    },
    (request) =>
      command(request, (engine, ref) => engine.correct.mutate({ ...ref, corrections: request.body })),
  );

  app.post(
    '/accounts/:id/corrections/preview',
    {
      schema: {
        ...onAccount,
        summary: 'See the floors that corrections would give, and what they would close at once',
        body: correctionsSchema,
        response: { 200: rulesPreviewSchema },
      },
    },
    async ({ user, params, body: corrections }) => {
      const account = await ownedAccount(db, user.id, params.id);
      return engines.call(account, (engine, ref) => engine.previewCorrections.query({ ...ref, corrections }));
    },
  );
};
