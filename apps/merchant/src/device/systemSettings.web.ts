import { toast } from '@/lib/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export function openPermissionSettings(): void {
  toast.info('Allow it in the site settings', {
    detail: "Tap the icon beside this page's address, switch the permission on, and reload.",
    action: { label: 'Reload', onPress: () => location.reload() },
  });
}
