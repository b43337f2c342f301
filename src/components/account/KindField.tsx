import { useTranslation } from 'react-i18next';
import { ACCOUNT_KINDS, type Account } from '../../../domain/account';
import { FieldFrame, Segmented } from '../ui';

interface KindFieldProps {
  /** Empty until one is chosen. */
  value: Account['kind'] | '';
  onChange: (kind: Account['kind'] | '') => void;
  hint?: string;
  disabled?: boolean;
}

export function KindField({ hint, ...choice }: KindFieldProps) {
  const { t } = useTranslation('common');
  const options = ACCOUNT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <FieldFrame label={t('kind.label')} hint={hint}>
      <Segmented label={t('kind.label')} options={options} {...choice} />
    </FieldFrame>
  );
}
