export const runImport = async (_file: string, _to: 'deck' | 'collection'): Promise<void> => {};
