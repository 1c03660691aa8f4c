/** `copied`: there was no share sheet, so the text went to the clipboard. Tell the user. */
export type ShareOutcome = 'shared' | 'copied' | 'cancelled';

export interface OutgoingFile {
  /** With its extension, and safe in a path and a URL. */
  name: string;
  mimeType: string;
  text: string;
}

export type ShareText = (message: {title: string; text: string}) => Promise<ShareOutcome>;
export type ShareFile = (file: OutgoingFile) => Promise<ShareOutcome>;

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not say. */
  bytes: number | null;
  /** Reads it as UTF-8. Bytes that are not UTF-8 show as U+FFFD. */
  read(): Promise<string>;
}

/** Gives null when the user cancels. */
export type PickFile = () => Promise<PickedFile | null>;

export type ReadClipboard = () => Promise<string>;
export type WriteClipboard = (text: string) => Promise<void>;
