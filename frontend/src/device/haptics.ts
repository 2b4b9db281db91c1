import * as Haptics from "expo-haptics";

// A phone with no motor rejects, and that is nobody's problem.
const play = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  tick: () => play(Haptics.selectionAsync()),
  light: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: () =>
    play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
