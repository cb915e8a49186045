// Both resolve with nothing, with or without a motor.
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export async function selectionAsync() {}

export async function notificationAsync(type: string) {
  if (!Object.values(NotificationFeedbackType).includes(type)) throw new Error(`No type ${type}`);
}
