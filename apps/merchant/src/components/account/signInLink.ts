import { createApi } from '@roq/client';
import { signOut } from '@/api/account';
import { confirm } from '@/components/ui';
import { host } from '@/device/host';
import { toast } from '@/lib/toast';
import { beginSession, useSession } from '@/state/session';

/** Signs in with the token of a `#token=` link. It never replaces a session without asking. */
export async function followSignInLink(): Promise<void> {
  const linked = host.takeLinkToken();
  const { serverUrl, token } = useSession.getState();
  if (!linked || linked === token) return;
  if (!token) return beginSession(linked);

  const asLinked = createApi({ baseUrl: () => serverUrl, token: () => linked });
  const me = await asLinked.auth.me().catch(() => null);
  if (!me) return toast.error('That sign-in link did not work');
  // The saved session may have turned out to be over in the meantime.
  const agreed =
    useSession.getState().token === null ||
    (await confirm({
      title: 'Switch account?',
      message: `This link signs in as ${me.user.email}, and signs the current account out.`,
      confirmLabel: 'Switch',
    }));
  if (!agreed) return;
  signOut();
  beginSession(linked);
}
