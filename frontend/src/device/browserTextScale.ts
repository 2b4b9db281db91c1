/** A phone enlarges text by itself, so the app adds nothing. */
export const browserTextScale: number = 1;
