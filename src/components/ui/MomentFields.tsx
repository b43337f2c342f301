import type { FieldLabels } from './FieldFrame';
import { MomentInput } from './MomentInput';

export interface MomentInputProps extends FieldLabels {
  mode: 'time' | 'date';
  /** `HH:mm` or `YYYY-MM-DD`, which belong to no zone. Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}

export function TimeField(props: Omit<MomentInputProps, 'mode'>) {
  return <MomentInput mode="time" {...props} />;
}

export function DateField(props: Omit<MomentInputProps, 'mode'>) {
  return <MomentInput mode="date" {...props} />;
}
