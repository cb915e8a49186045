import * as Haptics from 'expo-haptics';

// Android rejects once the app's context is gone, and then nobody is there to feel it.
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
