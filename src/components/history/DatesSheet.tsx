import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tradeFilterSchema, type TradeFilter } from '../../../domain/tradeFilter';
import { useProblemText } from '../../i18n';
import { datePresetOf, datePresets } from '../../utils/datePresets';
import { Button, ChipRow, DateField, Sheet } from '../ui';

type Dates = Pick<TradeFilter, 'from' | 'to'>;

interface DatesSheetProps {
  dates: Dates;
  onChange: (dates: Dates) => void;
  onClose: () => void;
}

export function DatesSheet({ dates, onChange, onClose }: DatesSheetProps) {
  const { t } = useTranslation('history');
  const problemText = useProblemText();
  const [draft, setDraft] = useState({ from: dates.from ?? '', to: dates.to ?? '' });
  const issues = tradeFilterSchema.safeParse(draft).error?.issues ?? [];
  const presets = datePresets();

  function apply({ from, to }: Dates = {}) {
    onChange({ from: from || undefined, to: to || undefined });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('filters.dates')}
      subtitle={t('dates.hint')}
      onClose={onClose}
      footer={<Button label={t('dates.apply')} disabled={issues.length > 0} onPress={() => apply(draft)} />}
    >
      <ChipRow
        label={t('dates.presets')}
        options={(['all', ...presets.map(({ name }) => name)] as const).map((value) => ({
          value,
          label: t(`dates.${value}`),
        }))}
        value={draft.from || draft.to ? datePresetOf(draft) : 'all'}
        onChange={(chosen) => apply(presets.find(({ name }) => name === chosen))}
      />
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`dates.${end}`)}
          value={draft[end]}
          onChange={(date) => setDraft({ ...draft, [end]: date })}
          error={problemText(issues.find(({ path }) => path[0] === end)?.message)}
        />
      ))}
    </Sheet>
  );
}
