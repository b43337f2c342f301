const CHECKS = {
  unanswered: 'A breach went unanswered',
  no_cause: 'Something was closed or locked without a cause',
  added_exposure: 'An order added exposure',
  lock_ended_early: 'A lock ended early',
  fired_twice: 'A close took more than its share',
  trail_loosened: 'A trailing stop loosened',
  stop_loosened: "The trader's stop was loosened",
  wrong_figure: "A figure differs from the broker's",
  spins: 'The guard does not come to rest',
};
export type Check = keyof typeof CHECKS;

export class Violation extends Error {
  constructor(
    readonly check: Check,
    detail: string,
  ) {
    super(`${CHECKS[check]}. ${detail}`);
  }
}
