import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useServerWarnings } from '@/api/serverWarnings';
import { Banner } from '@/components/ui';

/** For the owner: a disk that is nearly full, or a backup that failed. */
export function ServerWarnings(): ReactElement {
  return (
    <>
      {useServerWarnings().map(({ kind, title, detail }) => (
        <Banner key={kind} icon={HardDrive} tone="late" title={title} detail={detail} />
      ))}
    </>
  );
}
