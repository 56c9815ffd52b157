import type { Corrections } from '../sync/corrections';

export const profileCorrections: Corrections = {
  updateProfile: (navigation, _input, rejectedId) =>
    navigation.navigate('ProfileEditor', { rejectedId }),
  sendFeedback: (navigation, _input, rejectedId) =>
    navigation.navigate('FeedbackEditor', { rejectedId }),
};
