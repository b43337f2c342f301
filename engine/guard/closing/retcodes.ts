export type Answer =
  /** Accepted. Only the position can say whether it has happened. */
  | 'done'
  /** Something else closed it first. */
  | 'gone'
  | 'requote'
  | 'wrong_filling'
  | 'market_closed'
  | 'trading_disabled'
  | 'too_many_requests'
  | 'refused'
  /** It may have filled. */
  | 'unknown';

const RETCODES: Record<Exclude<Answer, 'unknown'>, number[]> = {
  done: [10008, 10009, 10010, 10025],
  gone: [10036],
  requote: [10004, 10020, 10023],
  wrong_filling: [10030],
  market_closed: [10018],
  trading_disabled: [10017, 10026, 10027, 10032],
  too_many_requests: [10024],
  refused: [
    10006, 10007, 10013, 10014, 10015, 10016, 10019, 10021, 10022, 10029, 10033, 10034, 10035, 10038, 10040,
    10041, 10042, 10043, 10044, 10045, 10046,
  ],
};

const ANSWERS = new Map<number | null, Answer>(
  Object.entries(RETCODES).flatMap(([answer, codes]) =>
    codes.map((code) => [code, answer as Answer] as const),
  ),
);

export const answerOf = (retcode: number | null): Answer => ANSWERS.get(retcode) ?? 'unknown';
