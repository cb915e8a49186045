import { router } from 'expo-router';

export function openBill(id: string): void {
  router.push({ pathname: '/tables/[id]', params: { id } });
}

export function openNewRound(tableId: string): void {
  router.push({ pathname: '/orders/new', params: { tableId } });
}
