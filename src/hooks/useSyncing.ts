export const useSyncing = (): void => {};
