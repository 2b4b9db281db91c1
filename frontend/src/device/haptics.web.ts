const still = () => {};

export const haptics = {
  tick: still,
  light: still,
  medium: still,
  success: still,
};
