import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { RuleSet } from '../../../domain/rules';
import { useEdit, useServices } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { draftOf, inputOf } from '../../utils/rulesDraft';
import { useWhen } from '../account';
import { Notice, toast } from '../ui';
import { RuleChanges } from './RuleChanges';

interface WaitingNoticeProps {
  saved: RuleSet;
  onCancelled: (version: RuleSet) => void;
}

/** What commit mode is holding back, and until when. */
export function WaitingNotice({ saved, onCancelled }: WaitingNoticeProps) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const when = useWhen();
  const save = useEdit(useServices().rules.save);
  const { accountId, pending, version } = saved;
  if (!pending) return null;

  async function cancel() {
    const inForce = inputOf(draftOf({ ...saved, pending: null }, null, format));
    const result = await save.run(accountId, { ...inForce, baseVersion: version });
    if (!result.ok) return toast.error(result.message);
    onCancelled(result.value);
    toast.success(t('waiting.cancelled'));
  }

  return (
    <Notice
      icon={Hourglass}
      title={t('waiting.title', { when: when(pending.appliesAt) })}
      message={t('waiting.message')}
      action={{
        label: t('waiting.cancel'),
        onPress: cancel,
        busy: save.busy,
        disabled: save.disabledReason !== undefined,
      }}
    >
      <RuleChanges accountId={accountId} before={saved} after={pending.rules} />
    </Notice>
  );
}
