export interface StoredPicture {
  name: string;
  bytes: number;
  /** In milliseconds. */
  savedAt: number;
}

/** Where viewed card pictures are kept between runs. */
export interface PictureStore {
  /** An address for an `Image`, or null when the picture is not kept. */
  locate(name: string): Promise<string | null>;
  /** All or nothing: half a picture is never found. */
  save(name: string, picture: Blob): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<StoredPicture[]>;
}
