import * as Feedback from 'expo-haptics';
import type { Haptics } from './haptics.types';

export const haptics: Haptics = {
  tick: () => Feedback.selectionAsync(),
  thump: () => Feedback.impactAsync(Feedback.ImpactFeedbackStyle.Medium),
  success: () => Feedback.notificationAsync(Feedback.NotificationFeedbackType.Success),
};
