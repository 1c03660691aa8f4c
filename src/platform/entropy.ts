/** Browsers have this built in; on a phone, react-native-get-random-values adds it at start-up. */
const host = globalThis as unknown as {crypto: {getRandomValues(into: Uint32Array): Uint32Array}};

export const secureUint32 = (): number => host.crypto.getRandomValues(new Uint32Array(1))[0]!;
