import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SymbolSpec } from '../../../../domain/market';
import { usePlanWording } from '../../../components/plans';
import {
  Card,
  TextField,
  Figure,
  LoadingView,
  Notice,
  Row,
  SectionHeading,
  Stack,
  Text,
  Well,
} from '../../../components/ui';
import { useErrorText, useProblemText } from '../../../i18n';
import { space } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { NUMBER_INPUT } from './NumberField';
import { usePreview } from './PreviewContext';
import { PriceLadder } from './PriceLadder';
import { useLadderSteps } from './useLadderSteps';
import { useOutcomes } from './useOutcomes';
import type { PlanEditor } from './usePlanEditor';
import type { PlanPreview, WorkedPreview } from './usePlanPreview';

const Prompt = ({ text }: { text: string }) => (
  <Text tone="muted" align="center">
    {text}
  </Text>
);

function SupposedTrade({ lots, entry, symbol }: PlanPreview['supposed'] & { symbol: SymbolSpec }) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const { exact } = usePlanWording();
  const problemText = useProblemText();
  const offStep = t('ladder.badLots', { step: exact(symbol.volumeStep), least: exact(symbol.volumeMin) });
  return (
    <Row align="flex-start">
      <TextField
        {...NUMBER_INPUT}
        label={t('ladder.lots')}
        hint={t('ladder.lotsHint')}
        error={lots.offStep ? offStep : problemText(lots.problem)}
        value={lots.text}
        onChangeText={lots.setText}
      />
      <TextField
        {...NUMBER_INPUT}
        label={t('ladder.entryField')}
        hint={t('ladder.entryHint')}
        placeholder={format.price(entry.market, symbol.digits)}
        error={problemText(entry.problem)}
        value={entry.text}
        onChangeText={entry.setText}
      />
    </Row>
  );
}

function WorkedLadder({ worked, isOpen }: { worked: WorkedPreview; isOpen: boolean }) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const { currency } = usePreview();
  const steps = useLadderSteps(worked, { currency, isOpen });
  const outcomes = useOutcomes(worked.ladder, currency);
  const { rungs, trailStartsAt, lotsWithoutStop, lotsWithoutTarget } = worked.ladder;
  if (rungs.length === 0 && !trailStartsAt) return <Prompt text={t('ladder.needsLevels')} />;
  return (
    <>
      <PriceLadder steps={steps} />
      <Well style={styles.outcomes}>
        {Object.values(outcomes).map((figure) => (
          <Stack key={figure.label} accessible role="group" aria-label={`${figure.label} ${figure.value}`}>
            <Figure {...figure} />
          </Stack>
        ))}
      </Well>
      {lotsWithoutTarget.gt(0) && rungs.some(({ kind }) => kind === 'tp') && (
        <Text variant="caption">{t('ladder.withoutTarget', { lots: format.lots(lotsWithoutTarget) })}</Text>
      )}
      {lotsWithoutStop.gt(0) && (
        <Notice tone="warning" message={t('ladder.withoutStop', { lots: format.lots(lotsWithoutStop) })} />
      )}
    </>
  );
}

function LadderBody({ editor }: { editor: PlanEditor }) {
  const { t } = useTranslation(['plans', 'common']);
  const errorText = useErrorText();
  const { supposed, worked } = usePreview();
  const { data: symbol, error, refetch } = editor.symbol;

  if (editor.values.symbol === '') return <Prompt text={t('ladder.needsSymbol')} />;
  if (!symbol && !error) return <LoadingView />;
  if (!symbol) {
    const action = { label: t('common:retry'), onPress: () => void refetch() };
    return (
      <Notice tone="warning" title={t('ladder.unavailable')} message={errorText(error)} action={action} />
    );
  }
  return (
    <>
      {!editor.position && <SupposedTrade {...supposed} symbol={symbol} />}
      {worked ? (
        <WorkedLadder isOpen={editor.position !== undefined} worked={worked} />
      ) : (
        <Prompt text={t('ladder.needsTrade')} />
      )}
    </>
  );
}

export function LadderSection({ editor }: { editor: PlanEditor }) {
  const { t } = useTranslation('plans');
  return (
    <Stack>
      <SectionHeading title={t('ladder.title')} subtitle={t('ladder.subtitle')} />
      <Card style={styles.card}>
        <LadderBody editor={editor} />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
});
