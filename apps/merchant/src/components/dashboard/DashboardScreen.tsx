import type { ReactElement } from 'react';
import { useIsOwner } from '@/api/store';
import { NotificationsBanner } from '@/components/alerts/NotificationsBanner';
import { PauseControl, PausedBanner } from '@/components/store/PauseControl';
import { ServiceSwitches } from '@/components/store/ServiceSwitches';
import { Column, Row, Screen, SectionHeading, Text } from '@/components/ui';
import { useWidthClass } from '@/theme';
import { FrontOfHouse, MissingSpendBanner } from './FrontOfHouse';
import { GetReady } from './GetReady';
import { OpeningStatus } from './OpeningStatus';
import { OrderCounts } from './OrderCounts';

export function DashboardScreen(): ReactElement {
  const isOwner = useIsOwner();
  const twoColumns = useWidthClass() === 'expanded';
  const Halves = twoColumns ? Row : Column;
  return (
    <Screen title="Dashboard" wide={twoColumns}>
      <OpeningStatus />
      <NotificationsBanner />
      <PausedBanner />
      <MissingSpendBanner />
      {isOwner && <GetReady />}
      <Halves gap={twoColumns ? 'xl' : 'md'} align="stretch">
        <Column grow={twoColumns}>
          <SectionHeading title="Open orders" />
          <OrderCounts />
          <SectionHeading title="Today at the door" />
          <FrontOfHouse />
        </Column>
        <Column grow={twoColumns}>
          <SectionHeading title="Services" />
          <ServiceSwitches />
          <PauseControl />
          {!isOwner && (
            <Text variant="caption" tone="quiet">
              Only the owner can turn a service on or off.
            </Text>
          )}
        </Column>
      </Halves>
    </Screen>
  );
}
