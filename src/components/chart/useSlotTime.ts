import { useFormat } from '../../utils/format';
import { wallTimeOf } from './model/grid';
import { timeOfSlot, type Series } from './model/series';

/** Words the time at which a slot's bar opens, in the user's zone; for a daily bar, its trading day. */
export function useSlotTime() {
  const format = useFormat();
  return (series: Series, slot: number): string => {
    const time = timeOfSlot(series, slot);
    return series.timeframe === 'D1'
      ? format.date(wallTimeOf(time, 'D1'), { zone: 'UTC' })
      : format.dateTime(time);
  };
}
