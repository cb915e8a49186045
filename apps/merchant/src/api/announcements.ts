import type { Announcement, InputOf, Routes } from '@roq/domain';
import { api } from '@/sync/client';
import { useAction, type Action } from './useAction';

type NewAnnouncement = InputOf<Routes['announcements']['create']>['body'];
type AnnouncementChange = InputOf<Routes['announcements']['update']>['body'];

export function useAddAnnouncement(): Action<NewAnnouncement, Announcement> {
  return useAction({
    send: (body, once) => api.announcements.create({ body, ...once }),
    saves: 'announcement',
  });
}

export function useChangeAnnouncement(id: string): Action<AnnouncementChange, Announcement> {
  return useAction({
    send: (body) => api.announcements.update({ params: { id }, body }),
    saves: 'announcement',
  });
}

export function useDeleteAnnouncement(): Action<string, Announcement> {
  return useAction({
    send: (id) => api.announcements.remove({ params: { id } }),
    removes: 'announcement',
  });
}
