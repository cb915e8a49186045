import type { Table } from '@roq/domain';
import { api } from '@/sync/client';
import { useAction, type Action } from './useAction';

export function useRotateTableCode(id: string): Action<void, Table> {
  return useAction({ send: () => api.tables.rotateCode({ params: { id } }), saves: 'table' });
}
