export const trainingScreens = {};
