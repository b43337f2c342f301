import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { LimitMeter, Notice } from '../ui';

/** Shows only while the account's past deals are being read. */
export function ImportProgress({ accountId }: { accountId: string }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const running = useAccount(accountId, ({ label, status, historyImport }) =>
    status === 'connected' && historyImport?.state !== 'done'
      ? { label, progressPct: historyImport?.progressPct ?? 0 }
      : undefined,
  );
  if (!running) return null;

  const title = t('import.title', { account: running.label });
  return (
    <Notice
      icon={CloudDownload}
      title={title}
      message={t('import.message', { share: format.percent(running.progressPct) })}
    >
      <LimitMeter label={title} usedPct={running.progressPct} tone="accent" />
    </Notice>
  );
}
