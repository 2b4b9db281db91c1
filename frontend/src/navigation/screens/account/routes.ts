export const accountScreens = {};
