import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountChangesSchema } from '../../../domain/account';
import { KindField, ReconnectSheet } from '../../components/account';
import { FormField, ListRow, Notice, Sheet, Stack, toast } from '../../components/ui';
import { useDisabledReason, useServices, type AccountSummary } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { FormSheet, QuestionSheet } from './sheets';

interface ManageAccountProps {
  account: AccountSummary;
  onClose: () => void;
}

const TASKS = [
  { task: 'edit', icon: Pencil, tone: 'accent' },
  { task: 'reconnect', icon: Plug, tone: 'gain' },
  { task: 'disconnect', icon: Unplug, tone: 'warning' },
  { task: 'delete', icon: Trash, tone: 'loss' },
] as const;
type Task = (typeof TASKS)[number]['task'];

export function ManageAccount({ account, onClose }: ManageAccountProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'accounts' });
  const { accounts } = useServices();
  const [task, setTask] = useState<Task>();
  const { id, label } = account;

  switch (task) {
    case undefined:
      return <TaskMenu account={account} onClose={onClose} onChoose={setTask} />;
    case 'edit':
      return <DetailsSheet account={account} onClose={onClose} />;
    case 'reconnect':
      return <ReconnectSheet visible accountId={id} onClose={onClose} />;
    case 'disconnect':
    case 'delete':
      return (
        <QuestionSheet
          title={t(`${task}.question`, { label })}
          message={t(`${task}.message`)}
          confirmLabel={t(`${task}.title`)}
          doneText={t(`${task}.done`, { label })}
          action={() => (task === 'delete' ? accounts.remove(id) : accounts.disconnect(id))}
          onClose={onClose}
        />
      );
  }
}

function TaskMenu({ account, onClose, onChoose }: ManageAccountProps & { onChoose: (task: Task) => void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'accounts' });
  const disabledReason = useDisabledReason();
  const running = account.status === 'connected' || account.status === 'connecting';
  return (
    <Sheet visible title={account.label} subtitle={`${account.server} · ${account.login}`} onClose={onClose}>
      {disabledReason ? <Notice tone="warning" message={disabledReason} /> : null}
      <Stack gap="xs">
        {TASKS.filter(({ task }) => running || task !== 'disconnect').map(({ task, ...look }) => (
          <ListRow
            key={task}
            {...look}
            title={t(`${task}.title`)}
            detail={t(`${task}.detail`)}
            disabled={disabledReason !== undefined}
            onPress={() => onChoose(task)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

function DetailsSheet({ account, onClose }: ManageAccountProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'accounts.edit' });
  const { accounts } = useServices();
  const form = useEditForm({
    schema: accountChangesSchema,
    defaultValues: { kind: account.kind, label: account.label },
    async send(changes) {
      await accounts.update(account.id, changes);
      toast.success(t('done'));
      onClose();
    },
  });
  const { value: kind = '', onChange: setKind } = useController({
    control: form.field('kind').control,
    name: 'kind',
  }).field;
  return (
    <FormSheet title={t('title')} form={form} onClose={onClose}>
      <KindField value={kind} onChange={setKind} hint={t('kindHint')} />
      <FormField {...form.field('label')} label={t('label')} autoFocus selectTextOnFocus />
    </FormSheet>
  );
}
