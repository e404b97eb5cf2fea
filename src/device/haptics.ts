import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, HapticsService } from '../services/system';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  grab: () => impactAsync(ImpactFeedbackStyle.Medium),
  drop: () => impactAsync(ImpactFeedbackStyle.Light),
  toggle: () => selectionAsync(),
  reject: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: HapticsService = { playEffect: (effect) => void EFFECT_PLAYERS[effect]() };
