export const IMAGE_SIZE_LIMIT = 5 * 1024 * 1024;
const FETCH_TIME_LIMIT_MS = 15_000;
const REDIRECT_LIMIT = 3;

/** By its first bytes, since the path of every picture ends in .jpg. */
export const imageTypeOf = (bytes: Buffer): string | undefined => {
  const start = bytes.toString('hex', 0, 4);
  return start.startsWith('ffd8ff') ? 'image/jpeg' : start === '89504e47' ? 'image/png' : undefined;
};

/** Reads `IMAGE_HOSTS`: host names, which mean HTTPS, or whole origins, separated by commas. */
export const listedOrigins = (setting: string = ''): Set<string> =>
  new Set(
    setting
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(entry => {
        const url = URL.parse(entry.includes('://') ? entry : `https://${entry}`);
        if (
          !url ||
          !/^https?:$/.test(url.protocol) ||
          url.pathname !== '/' ||
          entry.includes('*')
        ) {
          throw new Error(
            `IMAGE_HOSTS has "${entry}", which is not a host such as images.example.com.`,
          );
        }
        return url.origin;
      }),
  );

const readImage = async (response: Response): Promise<Buffer> => {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const reader = response.body?.getReader();
  for (let chunk; (chunk = (await reader?.read())?.value);) {
    size += chunk.length;
    if (size > IMAGE_SIZE_LIMIT) {
      await reader?.cancel();
      throw new Error('the picture is over 5 MB');
    }
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  if (!imageTypeOf(bytes)) {
    throw new Error('the answer is not a JPEG or PNG picture');
  }
  return bytes;
};

/**
 * Undefined when the address is on no listed origin or the host has no such picture. Redirects are
 * followed by hand, so that each one is checked before anything is sent to it.
 */
export const fetchImage = async (
  address: string,
  origins: Set<string>,
): Promise<Buffer | undefined> => {
  const signal = AbortSignal.timeout(FETCH_TIME_LIMIT_MS);
  let url = URL.parse(address);
  for (let hop = 0; hop <= REDIRECT_LIMIT; hop++) {
    if (!url || !origins.has(url.origin)) {
      return undefined;
    }
    const response = await fetch(url, {
      signal,
      redirect: 'manual',
      headers: {accept: 'image/jpeg, image/png', 'user-agent': 'CardCompanion/1.0'},
    });
    if (response.ok) {
      return readImage(response);
    }
    await response.body?.cancel();
    if (response.status === 404) {
      return undefined;
    }
    const location = response.status < 400 && response.headers.get('location');
    if (!location) {
      throw new Error(`the host answered ${response.status}`);
    }
    url = URL.parse(location, url.href);
  }
  throw new Error('the host redirects too often');
};
