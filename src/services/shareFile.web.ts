import type { SharedFile, ShareOutcome } from './sharedFile';

const DOWNLOAD_START_MS = 60_000;

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

/** False when the browser has no share sheet for files, or would not open it. */
async function offer(file: File): Promise<boolean> {
  if (!navigator.canShare?.({ files: [file] })) return false;
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export async function shareFile(shared: SharedFile): Promise<ShareOutcome> {
  const content =
    'text' in shared ? shared.text : Uint8Array.from(atob(shared.base64), (byte) => byte.charCodeAt(0));
  const file = new File([content], shared.name, { type: shared.type });
  if (shared.type === 'image/png' && (await offer(file))) return 'offered';
  download(file);
  return 'saved';
}
