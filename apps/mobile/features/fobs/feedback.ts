import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { toast } from '@/components/toast';

const HAPTICS = {
  success: NotificationFeedbackType.Success,
  info: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** A buzz for the hand and a toast for the eye. Returns the message, for the iOS scanning sheet. */
export function signal(
  kind: keyof typeof HAPTICS,
  ...[message, options]: Parameters<typeof toast.success>
): string {
  // A device with no motor rejects.
  notificationAsync(HAPTICS[kind]).catch(() => undefined);
  toast[kind](message, options);
  return message;
}
