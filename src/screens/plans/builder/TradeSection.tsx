import Search from 'lucide-react-native/icons/search';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlanWording } from '../../../components/plans';
import { SymbolSearch } from '../../../components/symbols';
import { Card, FieldButton, FieldFrame, PickerSheet, Row, Segmented } from '../../../components/ui';
import { useAccount } from '../../../hooks/data';
import { useProblemText } from '../../../i18n';
import { space, useBreakpoint } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { NumberField } from './NumberField';
import { tradeOf, type PlanForm } from './planForm';
import type { PlanEditor, PositionFacts } from './usePlanEditor';

type TradeChoice = Partial<Pick<PlanForm, 'positionId' | 'symbol' | 'side'>>;

function usePositionOption() {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const words = usePlanWording();
  return (position: PositionFacts | undefined) => {
    if (!position) return { value: null, label: t('trade.next'), detail: t('trade.nextHint') };
    const { id, volume, openPrice, digits } = position;
    const fill = t('filledAt', { lots: format.lots(volume), price: format.price(openPrice, digits) });
    return { value: id, label: words.title(position), detail: `${fill} · #${id}` };
  };
}

interface PositionSheetProps {
  editor: PlanEditor;
  onChoose: (choice: TradeChoice) => void;
  onClose: () => void;
}

function PositionSheet({ editor, onChoose, onClose }: PositionSheetProps) {
  const { t } = useTranslation('plans');
  const optionOf = usePositionOption();
  const positions = useAccount(editor.accountId, (account) => account.positions) ?? [];
  const free = positions.filter(({ id }) => !editor.otherPlans.some((plan) => plan.positionId === id));
  return (
    <PickerSheet
      visible
      title={t('trade.appliesTo')}
      searchable={false}
      options={[undefined, ...free].map(optionOf)}
      value={editor.positionId}
      onSelect={(positionId) => {
        const position = free.find(({ id }) => id === positionId);
        onChoose(position ? tradeOf(position) : { positionId });
      }}
      onClose={onClose}
    />
  );
}

export function TradeSection({ editor }: { editor: PlanEditor }) {
  const { t } = useTranslation(['plans', 'common']);
  const words = usePlanWording();
  const problemText = useProblemText();
  const optionOf = usePositionOption();
  const { narrow } = useBreakpoint();
  const [sheet, setSheet] = useState<'position' | 'symbol' | null>(null);
  const { form, values, problems, positionId, position, disabled } = editor;
  const usualPip = editor.symbol.data?.pipSize;
  const chosen = optionOf(position);
  const setByPosition = disabled || position !== undefined;
  const close = () => setSheet(null);

  function choose(choice: TradeChoice) {
    const next = { ...values, ...choice };
    // One symbol's pip means nothing on another.
    if (next.symbol !== values.symbol) next.pipSize = '';
    for (const name of ['positionId', 'symbol', 'side', 'pipSize'] as const)
      form.setValue(name, next[name], { shouldDirty: true });
  }

  return (
    <Card variant="glass" style={styles.card}>
      <FieldButton
        label={t('trade.appliesTo')}
        text={positionId && !position ? t('trade.closedPosition', { id: positionId }) : chosen.label}
        hint={chosen.detail}
        error={problemText(problems.positionId)}
        disabled={disabled || editor.attached !== undefined}
        onPress={() => setSheet('position')}
      />
      <Row align="flex-start">
        <FieldButton
          label={t('trade.symbol')}
          icon={narrow ? undefined : Search}
          text={values.symbol}
          placeholder={t('common:choose')}
          error={editor.submitted ? problemText(problems.symbol) : undefined}
          disabled={setByPosition}
          onPress={() => setSheet('symbol')}
          containerStyle={styles.symbol}
        />
        <NumberField
          editor={editor}
          name="pipSize"
          label={t('trade.pipSize')}
          placeholder={usualPip ? words.exact(usualPip) : t('trade.pipAuto')}
          hint={
            usualPip && usualPip !== editor.pipSize
              ? t('trade.usualPip', { size: words.exact(usualPip) })
              : undefined
          }
          // Another pip would move the levels that have filled.
          disabled={editor.levels.some(({ filled, triggerUnit }) => filled && triggerUnit === 'pips')}
        />
      </Row>
      <FieldFrame label={t('trade.direction')}>
        <Segmented
          label={t('trade.direction')}
          options={
            [
              { value: 'buy', label: t('common:side.buy'), icon: TrendingUp },
              { value: 'sell', label: t('common:side.sell'), icon: TrendingDown },
            ] as const
          }
          value={values.side}
          disabled={setByPosition}
          onChange={(side) => choose({ side })}
        />
      </FieldFrame>
      {sheet === 'position' && <PositionSheet editor={editor} onChoose={choose} onClose={close} />}
      {sheet === 'symbol' && (
        <SymbolSearch
          accountId={editor.accountId}
          current={values.symbol}
          onSelect={(symbol) => choose({ symbol })}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md }, symbol: { flex: 1.6, minWidth: 0 } });
