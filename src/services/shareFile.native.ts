import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile, ShareOutcome } from './sharedFile';

const APPLE_TYPES = { 'image/png': 'public.png', 'text/csv': 'public.comma-separated-values-text' };

export async function shareFile(shared: SharedFile): Promise<ShareOutcome> {
  const file = new File(Paths.cache, shared.name);
  file.create({ overwrite: true });
  if ('text' in shared) file.write(shared.text);
  else file.write(shared.base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: shared.type, UTI: APPLE_TYPES[shared.type] });
  return 'offered';
}
