import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { presetOf } from '../../../domain/firm/presets';
import type { RuleSet } from '../../../domain/rules';
import { TroubleNotice } from '../../components/account';
import {
  ConflictReview,
  FirmSection,
  Outlook,
  OwnRules,
  RulesHeading,
  Safeguards,
  SaveActions,
  SaveBar,
  SaveSheet,
  WaitingNotice,
} from '../../components/rules';
import { Notice, PageScroll, Stack, toast } from '../../components/ui';
import { useAccount } from '../../hooks/data';
import { useRulesDraft } from '../../hooks/rules/useRulesDraft';
import { useRulesSave } from '../../hooks/rules/useRulesSave';
import type { StackScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { troubleOf } from '../../utils/accountStanding';
import { programmeName } from '../../utils/firmFigures';

type AccountScreen = StackScreenProps<'Account'>;

function FirstRulesNotice({ programme }: { programme: string | null | undefined }) {
  const { t } = useTranslation('rules');
  const preset = presetOf(programme);
  return (
    <Notice
      tone="warning"
      title={t('first.title')}
      message={preset ? t('first.preset', { programme: programmeName(preset) }) : t('first.blank')}
    />
  );
}

export function RulesEditor({ accountId, saved }: { accountId: string; saved: RuleSet | null }) {
  const { t } = useTranslation('rules');
  const navigation = useNavigation<AccountScreen['navigation']>();
  const { tab, programme } = useRoute<AccountScreen['route']>().params;
  const showing = useIsFocused() && tab === 'rules';
  const trouble = useAccount(accountId, troubleOf);

  const draft = useRulesDraft(accountId, saved, programme);
  const { input, dirty, conflict } = draft;
  const { guardSheet } = useLeaveGuard(dirty);

  const save = useRulesSave(accountId, saved, draft, ({ version, pending }) => {
    Keyboard.dismiss();
    toast.success(t(pending ? 'save.doneWaiting' : 'save.done', { version }));
    if (version === 1) navigation.setParams({ tab: 'live', programme: undefined });
  });

  function discard() {
    save.dismiss();
    draft.discard();
  }

  return (
    <FormProvider {...draft.form}>
      <PageScroll>
        {trouble === 'no_rules' ? (
          <FirstRulesNotice programme={input.firm?.programme} />
        ) : (
          <TroubleNotice accountId={accountId} />
        )}
        {saved && <WaitingNotice saved={saved} onCancelled={draft.continueFrom} />}
        <Stack gap="xxl">
          <Stack>
            <RulesHeading accountId={accountId} saved={saved} onCopy={draft.copyFrom} />
            <OwnRules accountId={accountId} />
          </Stack>
          <FirmSection
            accountId={accountId}
            firm={input.firm}
            knownProgramme={saved?.firm?.programme ?? programme}
            onChoose={draft.chooseProgramme}
          />
          <Safeguards />
          <Outlook accountId={accountId} input={input} active={showing} inForce={saved !== null && !dirty} />
        </Stack>
      </PageScroll>

      <SaveBar>
        {saved && conflict ? (
          <ConflictReview
            saved={saved}
            conflict={conflict}
            onTakeTheirs={discard}
            onKeepMine={() => {
              save.dismiss();
              draft.continueFrom(saved);
            }}
          />
        ) : (
          <SaveActions save={save} hasRules={saved !== null} dirty={dirty} onDiscard={discard} />
        )}
      </SaveBar>
      {save.question && !conflict && (
        <SaveSheet {...{ accountId, saved, input, save }} question={save.question} />
      )}
      {guardSheet}
    </FormProvider>
  );
}
