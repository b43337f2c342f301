import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../utils/format';

/** Words a coming moment as people say it: "today at 22:00", and by its date beyond tomorrow. */
export function useWhen(): (at: string | number) => string {
  const { t } = useTranslation('account');
  const format = useFormat();
  const today = DateTime.fromMillis(useNow(60_000));
  return (at) => {
    const [day, time] = [format.dayOf(at), format.time(at)];
    if (day === today.toISODate()) return t('when.today', { time });
    return day === today.plus({ days: 1 }).toISODate() ? t('when.tomorrow', { time }) : format.dateTime(at);
  };
}
