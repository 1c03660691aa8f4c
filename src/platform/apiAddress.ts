/** The API's origin, with no trailing slash. */
export const apiAddress = (): string => 'http://localhost:8080';
