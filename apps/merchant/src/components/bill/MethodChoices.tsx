import { PAYMENT_METHOD_LABELS, PAYMENT_METHODS, type PaymentMethod } from '@roq/domain';
import type { ReactElement, ReactNode } from 'react';
import { Choice, Row } from '@/components/ui';

interface MethodChoicesProps {
  label?: string;
  value: PaymentMethod | undefined;
  /** A second tap on the chosen one gives undefined. */
  onChange: (method: PaymentMethod | undefined) => void;
  /** Further choices in the same row. */
  children?: ReactNode;
}

export function MethodChoices(props: MethodChoicesProps): ReactElement {
  const { label = 'How it is paid', value, onChange, children } = props;
  return (
    <Row wrap gap="xs" role="group" aria-label={label}>
      {PAYMENT_METHODS.map((method) => (
        <Choice
          key={method}
          grow
          label={PAYMENT_METHOD_LABELS[method]}
          selected={method === value}
          onPress={() => onChange(method === value ? undefined : method)}
        />
      ))}
      {children}
    </Row>
  );
}
