import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RuleSet } from '../../../domain/rules';
import type { DraftControls } from '../../hooks/rules/useRulesDraft';
import { wantedRules } from '../../utils/rulesDraft';
import { Button, Sheet, Stack, Text, Well } from '../ui';
import { RuleChanges } from './RuleChanges';

interface ConflictReviewProps {
  saved: RuleSet;
  conflict: NonNullable<DraftControls['conflict']>;
  onKeepMine: () => void;
  onTakeTheirs: () => void;
}

/** Takes Save's place when another client saved while the trader was typing. */
export function ConflictReview({ saved, conflict, onKeepMine, onTakeTheirs }: ConflictReviewProps) {
  const { t } = useTranslation('rules');
  const [open, setOpen] = useState(false);
  const { accountId, version } = saved;
  return (
    <>
      <Text role="alert" variant="caption" tone="warning" align="center">
        {t('conflict.alert', { version })}
      </Text>
      <Button variant="secondary" tone="warning" label={t('conflict.review')} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t('conflict.title', { version })}
        footer={
          <>
            <Button label={t('conflict.keepMine')} onPress={onKeepMine} />
            <Button variant="secondary" label={t('conflict.takeTheirs')} onPress={onTakeTheirs} />
          </>
        }
      >
        <Well>
          <Stack>
            <RuleChanges
              accountId={accountId}
              before={conflict.before}
              after={wantedRules(saved)}
              contested={conflict.mine}
            />
          </Stack>
        </Well>
        <Text tone="neutral">{t('conflict.message')}</Text>
      </Sheet>
    </>
  );
}
