import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui';
import { useOffline } from '@/state/connection';

export function DeleteButton({ disabled, ...button }: ButtonProps): ReactElement {
  return <Button variant="danger" disabled={useOffline() || disabled} {...button} />;
}
