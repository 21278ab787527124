import * as Haptics from 'expo-haptics';

export const haptics = {
  playSuccess: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
