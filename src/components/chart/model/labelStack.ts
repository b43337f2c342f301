/** The last price and one position's entry, stop, target and guard, which even a low plot names. */
const ALWAYS_LABELLED = 5;

/**
 * Gives each label a `top` near its `y`, inside the height and clear of the others. Labels come most
 * important first, and those past half the height are left out, since a full column points at nothing.
 */
export function stackLabels<Label extends { y: number }>(
  labels: Label[],
  labelHeight: number,
  height: number,
) {
  const room = Math.floor(height / labelHeight);
  const stacked = labels
    .slice(0, Math.min(room, Math.max(ALWAYS_LABELLED, Math.floor(room / 2))))
    .map((label) => ({ ...label, top: Math.round(label.y - labelHeight / 2) }))
    .sort((a, b) => a.y - b.y);

  let firstFree = 0;
  for (const label of stacked) {
    label.top = Math.max(label.top, firstFree);
    firstFree = label.top + labelHeight;
  }
  let lastFree = height;
  for (const label of [...stacked].reverse()) {
    label.top = Math.min(label.top, lastFree - labelHeight);
    lastFree = label.top;
  }
  return stacked;
}
