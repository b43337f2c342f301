import { useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProblemCode } from '../../../../domain/problems';
import { usePlanWording } from '../../../components/plans';
import { FormField, type TextFieldProps } from '../../../components/ui';
import { useProblemText } from '../../../i18n';
import type { PlanForm } from './planForm';
import type { PlanEditor } from './usePlanEditor';

const styles = StyleSheet.create({ share: { flex: 1, minWidth: 0 } });

/** For a number that shares its row with another. */
export const NUMBER_INPUT = {
  inputMode: 'decimal',
  autoComplete: 'off',
  autoCorrect: false,
  containerStyle: styles.share,
} as const satisfies Partial<TextFieldProps>;

interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'aria-label' | 'placeholder' | 'hint' | 'disabled' | 'containerStyle'
> {
  editor: PlanEditor;
  name: FieldPath<PlanForm>;
  unit?: 'pips' | '%';
}

/** More digits cannot mend these, so there is no need to wait for the rest of the number. */
const CERTAIN: ProblemCode[] = ['tp_sum_over_100', 'sl_sum_over_100', 'over_100'];

export function NumberField({ editor, name, unit, disabled, ...field }: NumberFieldProps) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const problemText = useProblemText();
  const [typing, setTyping] = useState(false);
  const { pipSize, submitted } = editor;
  const problem = editor.problems[name];
  const isDue = problem && (submitted || CERTAIN.includes(problem) || (!typing && problem !== 'required'));

  return (
    <FormField
      control={editor.form.control}
      name={name}
      {...NUMBER_INPUT}
      suffix={unit}
      {...(unit === 'pips' && {
        suffix: t('pip.unit'),
        hint: pipSize ? t('pip.size', { size: words.exact(pipSize) }) : t('pip.unknown'),
      })}
      {...field}
      disabled={disabled || editor.disabled}
      error={isDue ? problemText(problem) : undefined}
      onChangeText={() => setTyping(true)}
      onBlur={() => setTyping(false)}
    />
  );
}
