import { useBreakpoint } from '../../theme';

/** True on a phone on its side, where controls share rows to leave the plot some height. */
export function useLandscape(): boolean {
  const { wide, short } = useBreakpoint();
  return wide && short;
}
