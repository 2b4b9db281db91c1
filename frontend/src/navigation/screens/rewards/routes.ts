export const rewardsScreens = {};
