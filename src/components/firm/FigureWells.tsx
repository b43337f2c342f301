import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DecimalLike } from '../../../domain/decimal';
import { useFormat } from '../../utils/format';
import { Figure, Row, Well } from '../ui';

export function FigureWell(figure: ComponentProps<typeof Figure>) {
  return (
    <Well style={styles.well}>
      <Figure {...figure} />
    </Well>
  );
}

export const FLOOR_KINDS = ['daily', 'overall'] as const;
export type FloorKind = (typeof FLOOR_KINDS)[number];

interface FloorWellsProps {
  floors: Partial<Record<FloorKind, DecimalLike | null>>;
  currency: string | null | undefined;
}

export function FloorWells({ floors, currency }: FloorWellsProps) {
  const { t } = useTranslation('firm');
  const format = useFormat();
  const kinds = FLOOR_KINDS.filter((kind) => floors[kind] != null);
  if (kinds.length === 0) return null;
  return (
    <Row wrap align="stretch">
      {kinds.map((kind) => (
        <FigureWell key={kind} label={t(`floor.${kind}`)} value={format.money(floors[kind], currency)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Sized by its figure, so that a long one takes a row of its own instead of breaking in two.
  well: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
});
