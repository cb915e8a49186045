import type { ReactElement } from 'react';
import { useStore } from '@/api/store';
import { useQueueCode } from '@/components/queue/QueueCode';
import { Card, Column, SectionHeading, Text } from '@/components/ui';

/** What a customer app, or the stand-in, needs to find this store. */
export function CustomerAppCodes(): ReactElement {
  const codes = { 'Store id': useStore().id, 'Queue code': useQueueCode() };
  return (
    <>
      <SectionHeading title="For a customer app" />
      <Card>
        <Column>
          {Object.entries(codes).map(([label, code]) => (
            <Column key={label} gap="xxs">
              <Text variant="label">{label}</Text>
              <Text selectable variant="numberSmall">
                {code}
              </Text>
            </Column>
          ))}
        </Column>
      </Card>
    </>
  );
}
