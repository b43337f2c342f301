import { dec, type DecimalLike } from '../../domain/decimal';
import type { Tone } from './types';

export function toneOfAmount(amount: DecimalLike | null | undefined): Tone {
  const value = dec(amount ?? 0);
  if (value.isZero()) return 'neutral';
  return value.isPositive() ? 'gain' : 'loss';
}
