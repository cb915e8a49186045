import type { ReactElement } from 'react';
import { AnnouncementEditor } from '@/components/announcements/AnnouncementEditor';
import { OwnerOnly } from '@/components/shell/OwnerOnly';

export default function NewAnnouncementRoute(): ReactElement {
  return (
    <OwnerOnly>
      <AnnouncementEditor />
    </OwnerOnly>
  );
}
