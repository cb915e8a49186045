import * as Haptics from 'expo-haptics';

// A device with no motor rejects, and there is nothing to do about that.
function fire(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

export const haptics = {
  tap: (): void => fire(Haptics.selectionAsync()),
  success: (): void => fire(Haptics.notificationAsync(Success)),
  warning: (): void => fire(Haptics.notificationAsync(Warning)),
  error: (): void => fire(Haptics.notificationAsync(Failure)),
};
