export const mealsScreens = {};
