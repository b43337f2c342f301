import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { PRESETS, type Preset } from '../../../domain/firm/presets';
import { programmeName } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';
import { NO_FIRM, OTHER_FIRM } from '../../utils/rulesDraft';
import { PickerField } from '../ui';

interface ProgrammeFieldProps {
  value: string;
  onChange: (programme: string) => void;
  offerNone?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

export function ProgrammeField({ offerNone, ...field }: ProgrammeFieldProps) {
  const { t } = useTranslation('firm');
  const format = useFormat();

  const limitsOf = ({ daily, overall }: Preset) =>
    [
      ...(daily ? [t('programme.daily', { pct: format.percent(daily.pct) })] : []),
      t(overall.trail === 'none' ? 'programme.overall' : 'programme.trailing', {
        pct: format.percent(overall.pct),
      }),
    ].join(' · ');

  return (
    <PickerField
      {...field}
      label={t('programme.label')}
      placeholder={t('programme.placeholder')}
      emptyText={t('programme.notListed')}
      icon={Landmark}
      options={[
        ...(offerNone
          ? [{ value: NO_FIRM, label: t('programme.none'), detail: t('programme.noneDetail') }]
          : []),
        { value: OTHER_FIRM, label: t('programme.other'), detail: t('programme.otherDetail') },
        ...PRESETS.map((preset) => ({
          value: preset.id,
          label: programmeName(preset),
          detail: limitsOf(preset),
        })),
      ]}
    />
  );
}
