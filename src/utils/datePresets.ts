import { DateTime } from 'luxon';

/** The usual date ranges, as of today on this device. */
export function datePresets() {
  const today = DateTime.now();
  const lastMonth = today.minus({ months: 1 });
  const ranges = [
    ['today', today, today],
    ['week', today.minus({ days: 6 }), today],
    ['month', today.minus({ days: 29 }), today],
    ['lastMonth', lastMonth.startOf('month'), lastMonth.endOf('month')],
    ['year', today.startOf('year'), today.endOf('year')],
  ] as const;
  return ranges.map(([name, from, to]) => ({ name, from: from.toISODate(), to: to.toISODate() }));
}

export const datePresetOf = ({ from, to }: { from?: string; to?: string }) =>
  datePresets().find((preset) => preset.from === from && preset.to === to)?.name;
