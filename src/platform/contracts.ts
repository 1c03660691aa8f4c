export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** A catalogue that has arrived but is not yet trusted. There is one at a time. */
export interface CatalogueDraft {
  /** For `attachCatalogue`. */
  location: string;
  sha256: string;
  /** All or nothing: the name never stands for a part of a file. */
  keepAs(name: string): Promise<void>;
}

/** Where the device keeps catalogues. */
export interface CatalogueFiles {
  /** The names of those that were kept. */
  list(): Promise<string[]>;
  locationOf(name: string): string;
  remove(name: string): Promise<void>;
  download(url: string, onBytes: (received: number) => void): Promise<CatalogueDraft>;
  /** Frees the draft's space, if there is a draft. */
  discardDraft(): Promise<void>;
  /** The catalogue inside the app's package. A browser has none. */
  bundled: {describe(): Promise<unknown>; unpack(): Promise<CatalogueDraft>} | null;
}
