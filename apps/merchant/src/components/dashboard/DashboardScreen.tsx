import { useState, type ReactElement } from 'react';
import { useIsOwner, useStore } from '@/api/store';
import { NotificationsBanner } from '@/components/alerts/NotificationsBanner';
import { PauseControl, PausedBanner } from '@/components/store/PauseControl';
import { ServerWarnings } from '@/components/store/ServerWarnings';
import { ServiceSwitches } from '@/components/store/ServiceSwitches';
import { Column, Row, Screen, SectionHeading, Text } from '@/components/ui';
import { useWidthClass } from '@/theme';
import { FrontOfHouse, MissingSpendBanner } from './FrontOfHouse';
import { GetReady, TablesStep } from './GetReady';
import { OpeningStatus } from './OpeningStatus';
import { OrderCounts } from './OrderCounts';
import { Takings } from './Takings';

export function DashboardScreen(): ReactElement {
  const isOwner = useIsOwner();
  const { services } = useStore();
  const twoColumns = useWidthClass() === 'expanded';
  // Decided once, so that the switches never move away under the finger that flips one.
  const [openedIdle] = useState(isOwner && !Object.values(services).includes(true));
  const Halves = twoColumns ? Row : Column;

  const counts = (
    <Column key="counts" grow={twoColumns}>
      <SectionHeading title="Open orders" />
      <OrderCounts />
      <SectionHeading title="Today at the door" />
      <FrontOfHouse />
      <Takings />
    </Column>
  );
  const switches = (
    <Column key="switches" grow={twoColumns}>
      <SectionHeading title="Services" />
      <ServiceSwitches />
      {openedIdle && <TablesStep />}
      <PauseControl />
      {!isOwner && (
        <Text variant="caption" tone="quiet">
          Only the owner can turn a service on or off.
        </Text>
      )}
    </Column>
  );

  return (
    <Screen title="Dashboard" wide={twoColumns}>
      <OpeningStatus />
      {isOwner && <ServerWarnings />}
      <NotificationsBanner />
      <PausedBanner />
      <MissingSpendBanner />
      {isOwner && <GetReady />}
      <Halves gap={twoColumns ? 'xl' : 'md'} align="stretch">
        {openedIdle && !twoColumns ? [switches, counts] : [counts, switches]}
      </Halves>
    </Screen>
  );
}
