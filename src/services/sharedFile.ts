export type SharedFile = { name: string } & (
  { type: 'image/png'; base64: string } | { type: 'text/csv'; text: string }
);

/** `saved` means that the file was downloaded, as there was no share sheet to pass it to. */
export type ShareOutcome = 'offered' | 'saved';
