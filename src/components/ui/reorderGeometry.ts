/**
 * Where rows belong while the one at `from` is pulled `pull` points down. `sizes` include the gap, and a row
 * gives way once it is half covered.
 */
export function arrangeRows(sizes: number[], from: number, pull: number) {
  'worklet';
  const step = pull < 0 ? -1 : 1;
  const shifts = sizes.map(() => 0);
  let to = from;
  let room = 0;
  for (let index = from + step; index >= 0 && index < sizes.length; index += step) {
    const size = sizes[index] ?? 0;
    room += size;
    if (Math.abs(pull) <= room - size / 2) continue;
    to = index;
    shifts[index] = -step * (sizes[from] ?? 0);
    shifts[from] = step * room;
  }
  return { to, shifts, travel: step * Math.min(Math.abs(pull), room) };
}
