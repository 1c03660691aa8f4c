import {writeClipboard} from './clipboard.web';
import type {ShareFile, ShareText} from './transferContracts';

const DOWNLOAD_GRACE_MS = 60_000;

export const shareText: ShareText = async ({title, text}) => {
  if (!navigator.share) {
    await writeClipboard(text);
    return 'copied';
  }
  try {
    await navigator.share({title, text});
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'cancelled';
    }
    throw error;
  }
};

/** A browser's way to hand over a file is to download it. */
export const shareFile: ShareFile = async ({name, mimeType, text}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'shared';
};
