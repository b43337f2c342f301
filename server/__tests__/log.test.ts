import { DrizzleQueryError } from 'drizzle-orm';
import { describeError } from '../log';

test("a logged error keeps its cause and query, and none of the query's values", () => {
  const refusal = Object.assign(new Error('duplicate key'), {
    code: '23505',
    detail: 'Key (hash)=(s3cr3t) exists',
  });
  const failure = new Error('Sign-in failed', {
    cause: new DrizzleQueryError('insert into tokens values ($1)', ['s3cr3t'], refusal),
  });

  expect(describeError(failure)).toMatchObject({
    message: 'Sign-in failed',
    cause: { message: 'duplicate key', code: '23505', query: 'insert into tokens values ($1)' },
  });
  expect(JSON.stringify(describeError(failure))).not.toContain('s3cr3t');
});

test("an error that repeats its cause's message, as tRPC's do, repeats none of the values", () => {
  const cause = new DrizzleQueryError('select $1', ['s3cr3t'], new Error('timeout'));
  expect(JSON.stringify(describeError(new Error(cause.message, { cause })))).not.toContain('s3cr3t');
});
