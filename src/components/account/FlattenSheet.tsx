import { useTranslation } from 'react-i18next';
import { useAccount, useEdit, useIsAccountInSight, useServices } from '../../hooks/data';
import { ConfirmSheet, Row, Text, toast, Well } from '../ui';
import { LiveAmount } from './LiveAmount';
import type { AccountSheetProps } from './ReconnectSheet';

export function FlattenSheet({ accountId, visible, onClose }: AccountSheetProps) {
  const { t } = useTranslation('account');
  const flatten = useEdit(useServices().accounts.flatten);
  const inSight = useIsAccountInSight(accountId);
  const account = useAccount(accountId, ({ label, positions }) => ({ label, count: positions.length }));

  async function confirm() {
    if (!(await flatten.run(accountId)).ok) return;
    // The engine has taken the request. Only the list of positions can say that they have closed.
    toast.info(t('flatten.sent'));
    onClose();
  }

  const obstacle = flatten.disabledReason ?? flatten.error;
  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('flatten.title')}
      subtitle={account?.label}
      message={t('flatten.message')}
      confirmLabel={t('flatten.confirm')}
      onConfirm={confirm}
      busy={flatten.busy}
      disabled={flatten.disabledReason !== undefined}
      error={obstacle && `${obstacle} ${t('flatten.otherWay')}`}
    >
      {inSight && (
        <Well>
          <Row justify="space-between" wrap>
            <Text weight="semibold">{t('positions.count', { count: account?.count ?? 0 })}</Text>
            <LiveAmount
              accountId={accountId}
              select={({ day }) => day?.floatingPnl}
              signed
              variant="subheading"
            />
          </Row>
        </Well>
      )}
    </ConfirmSheet>
  );
}
