export const CLOSE_REASONS = [
  'manual',
  'tp_level',
  'sl_level',
  'trailing',
  'per_trade',
  'daily_loss',
  'daily_profit',
  'overall_loss',
  'locked',
  'stop_out',
  'expert',
] as const;
export type CloseReason = (typeof CLOSE_REASONS)[number];

/** The reasons for which Holdline itself sends a close. */
export type GuardReason = Exclude<CloseReason, 'stop_out' | 'expert'>;
