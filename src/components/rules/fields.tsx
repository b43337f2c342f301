import type { ComponentProps } from 'react';
import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { RulesDraft } from '../../utils/rulesDraft';
import { ChipRow, FieldFrame, FormField, ToggleRow, type TextFieldProps } from '../ui';

/** The kinds of control in the rules form, each bound to it by name. */

type TextPath = FieldPathByValue<RulesDraft, string>;

export function NumberField(props: Omit<TextFieldProps, 'value' | 'ref'> & { name: TextPath }) {
  const { control } = useFormContext<RulesDraft>();
  return (
    <FormField control={control} inputMode="decimal" autoComplete="off" autoCorrect={false} {...props} />
  );
}

interface ChoiceFieldProps<Value> {
  name: TextPath;
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
}

export function ChoiceField<Value extends string>({ name, label, values, labelOf }: ChoiceFieldProps<Value>) {
  const { value, onChange } = useController<RulesDraft, TextPath>({ name }).field;
  const options = values.map((option) => ({ value: option, label: labelOf(option) }));
  return (
    <FieldFrame label={label}>
      <ChipRow<string> {...{ label, options, value, onChange }} />
    </FieldFrame>
  );
}

type SwitchPath = FieldPathByValue<RulesDraft, boolean>;

export function SwitchField({
  name,
  ...row
}: Omit<ComponentProps<typeof ToggleRow>, 'value' | 'onChange'> & { name: SwitchPath }) {
  const { value, onChange } = useController<RulesDraft, SwitchPath>({ name }).field;
  return <ToggleRow {...row} value={value} onChange={onChange} />;
}

/** For fields in a wrapping row: side by side where there is room for both. */
export const fieldWidths = StyleSheet.create({
  short: { flexGrow: 1, flexBasis: 120, minWidth: 0 },
  long: { flexGrow: 1, flexBasis: 240, minWidth: 0 },
});
