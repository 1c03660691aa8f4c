export const runSearch = async (): Promise<void> => {};
