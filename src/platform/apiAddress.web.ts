/** The API serves the browser app, so it is the page's own origin. */
export const apiAddress = (): string => window.location.origin;
