import { mapInTurns } from '../../turns';
import type { CallParams, RowsLine } from '../protocol';

/** An account's history process, as either of the engine's threads reaches it. */
export interface HistorySource {
  value(name: string, ...args: unknown[]): Promise<unknown>;
  /** A list as the bridge wrote it, so that the thread which wants the rows pays for parsing them. */
  lines(params: CallParams): Promise<string[]>;
}

function* rowsIn(lines: string[]): Generator<unknown> {
  for (const line of lines) yield* (JSON.parse(line) as RowsLine).params.rows;
}

export async function readList<Row>(
  source: HistorySource,
  params: CallParams,
  decode: (row: unknown) => Row,
): Promise<Row[]> {
  return mapInTurns(rowsIn(await source.lines(params)), decode);
}
