import type { Position } from '../../../domain/account';
import { useAccount } from '../data';

/** A slice of one position, or undefined unless it is open. Only a change to the slice redraws. */
export function usePosition<Slice>(
  accountId: string,
  positionId: string | null,
  select: (position: Position) => Slice,
) {
  return useAccount(accountId, ({ positions }) => {
    const position = positions.find(({ id }) => id === positionId);
    return position && select(position);
  });
}
