import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RuleSet } from '../../../domain/rules';
import { useDataLayer } from '../../contexts/ServicesContext';
import { useAccountSummaries } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { PickerSheet, SectionHeading, toast } from '../ui';
import { useRuleWording } from './useRuleWording';

interface RulesHeadingProps {
  accountId: string;
  saved: RuleSet | null;
  onCopy: (rules: RuleSet) => void;
}

/** The version in force, and the way to start from another account's rules. */
export function RulesHeading({ accountId, saved, onCopy }: RulesHeadingProps) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const { nameOf } = useRuleWording(accountId);
  const [choosing, setChoosing] = useState(false);
  const accounts = useAccountSummaries();
  const rulesByAccount = useStore(useDataLayer().stores.rules, ({ byAccount }) => byAccount);

  const ownCurrency = accounts.find(({ id }) => id === accountId)?.currency;
  const sources = accounts.flatMap(({ id, label, currency }) => {
    const rules = rulesByAccount[id];
    if (!rules || id === accountId) return [];
    const { dailyLossLimit, dailyLossMode, firm } = rules;
    const limit =
      dailyLossMode === 'pct' ? format.percent(dailyLossLimit, 2) : format.money(dailyLossLimit, currency);
    const detail = [t('copy.aDay', { limit }), ...(firm ? [nameOf(firm)] : [])].join(' · ');
    return [{ value: id, label, detail, currency, rules }];
  });

  function copy(id: string) {
    const source = sources.find(({ value }) => value === id);
    if (!source) return;
    onCopy(source.rules);
    const { label, currency } = source;
    toast.info(
      currency === ownCurrency ? t('copy.done', { label }) : t('copy.otherCurrency', { label, currency }),
    );
  }

  return (
    <>
      <SectionHeading
        title={t('title')}
        subtitle={
          saved
            ? t('version', { version: saved.version, at: format.dateTime(saved.createdAt) })
            : t('neverSaved')
        }
        action={
          sources.length > 0
            ? { label: t('copy.action'), icon: Copy, onPress: () => setChoosing(true) }
            : undefined
        }
      />
      <PickerSheet
        visible={choosing}
        title={t('copy.title')}
        options={sources}
        searchable={sources.length > 8}
        onSelect={copy}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
