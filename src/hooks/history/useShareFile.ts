import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/ui';
import { useErrorText } from '../../i18n';
import { ApiError } from '../../services/apiError';
import type { SharedFile } from '../../services/sharedFile';
import { shareFile } from '../../services/shareFile';

/** Makes a file and passes it on, and says so if it was downloaded instead, or failed. */
export function useShareFile() {
  const { t } = useTranslation('history');
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);

  async function share(make: () => Promise<SharedFile>): Promise<void> {
    setBusy(true);
    try {
      const file = await make();
      if ((await shareFile(file)) === 'saved') toast.success(t('file.saved', { name: file.name }));
    } catch (error) {
      toast.error(error instanceof ApiError ? errorText(error) : t('file.failed'));
    } finally {
      setBusy(false);
    }
  }

  return { share, busy };
}
