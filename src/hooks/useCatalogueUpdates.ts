export const useCatalogueUpdates = (): void => {};
