import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SaveControls } from '../../hooks/rules/useRulesSave';
import { DiscardSheet } from '../../navigation/useLeaveGuard';
import { space, useLook } from '../../theme';
import { Button, Row, Stack, Text, usePageInsets } from '../ui';

/** Stays at the foot of the tab, so that Save is in reach from any field. */
export function SaveBar({ children }: { children: ReactNode }) {
  const { colors } = useLook();
  const { side, bottom } = usePageInsets();
  return (
    <Stack
      gap="sm"
      style={[
        styles.bar,
        { paddingHorizontal: side, paddingBottom: bottom - space.xs, borderColor: colors.lineFaint },
      ]}
    >
      {children}
    </Stack>
  );
}

interface SaveActionsProps {
  save: SaveControls;
  hasRules: boolean;
  dirty: boolean;
  onDiscard: () => void;
}

export function SaveActions({ save, hasRules, dirty, onDiscard }: SaveActionsProps) {
  const { t } = useTranslation('rules');
  const { errors, isSubmitted } = useFormState();
  const [discarding, setDiscarding] = useState(false);
  const failure = isSubmitted && Object.keys(errors).length > 0 ? t('save.fixFields') : save.error;
  const problem = save.disabledReason ?? (dirty || !hasRules ? failure : undefined);
  return (
    <>
      {problem && (
        <Text role="alert" variant="caption" tone={save.disabledReason ? 'warning' : 'loss'} align="center">
          {problem}
        </Text>
      )}
      <Row gap="md">
        {hasRules && dirty && (
          <Button
            variant="secondary"
            label={t('save.undo')}
            disabled={save.busy}
            onPress={() => setDiscarding(true)}
          />
        )}
        <Button
          grow
          label={t('save.action')}
          onPress={save.start}
          busy={save.busy}
          disabled={save.disabledReason !== undefined || (hasRules && !dirty)}
        />
      </Row>
      <DiscardSheet
        visible={discarding}
        onClose={() => setDiscarding(false)}
        onConfirm={() => {
          setDiscarding(false);
          onDiscard();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: space.md, borderTopWidth: 1 } });
