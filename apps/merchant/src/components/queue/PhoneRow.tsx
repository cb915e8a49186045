import { plainText } from '@roq/domain';
import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { toast } from '@/lib/toast';

export function PhoneRow({ phone }: { phone: string }): ReactElement {
  function ring(): void {
    openURL(`tel:${plainText(phone).replace(/[^\d+]/g, '')}`).catch(() =>
      toast.error('This device cannot make calls'),
    );
  }
  return <ListRow icon={Phone} title={phone} detail="Ring them" onPress={ring} />;
}
