export const entryScreens = {};
