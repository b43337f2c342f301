const NEWLINE = 0x0a;

/**
 * Cuts a byte stream into lines, synchronously. Unlike `readline`, it holds no more than `maxBytes`: the
 * function that it returns throws on a longer line.
 */
export function lineSplitter(maxBytes: number, onLine: (line: string) => void): (chunk: Buffer) => void {
  let held: Buffer[] = [];
  let lineBytes = 0;

  return (chunk) => {
    let start = 0;
    while (start < chunk.length) {
      const newline = chunk.indexOf(NEWLINE, start);
      const part = chunk.subarray(start, newline < 0 ? chunk.length : newline);
      lineBytes += part.length;
      if (lineBytes > maxBytes) throw new Error(`A line is longer than ${maxBytes} bytes`);
      if (newline < 0) {
        held.push(part);
        return;
      }
      const line = held.length > 0 ? Buffer.concat([...held, part]) : part;
      held = [];
      lineBytes = 0;
      start = newline + 1;
      onLine(line.toString());
    }
  };
}
