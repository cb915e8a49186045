import type { ReactElement } from 'react';
import { Choice, Row, Screen, SectionHeading, Text } from '@/components/ui';
import { usePreferences } from '@/state/preferences';
import { sound } from './notifications';
import { Readiness } from './Readiness';
import { TestAlert } from './TestAlert';

// None is silent: an alarm that can be left off is an order that can be missed.
const VOLUMES = [
  { label: 'Low', alarmVolume: 0.2 },
  { label: 'Medium', alarmVolume: 0.5 },
  { label: 'Full', alarmVolume: 1 },
];

function Volume(): ReactElement {
  const chosen = usePreferences(({ alarmVolume }) => alarmVolume);
  return (
    <Row wrap role="radiogroup" aria-label="Volume">
      {VOLUMES.map(({ label, alarmVolume }) => (
        <Choice
          key={label}
          grow
          role="radio"
          label={label}
          selected={alarmVolume === chosen}
          onPress={() => {
            usePreferences.setState({ alarmVolume });
            sound('alarm');
          }}
        />
      ))}
    </Row>
  );
}

export function AlertsScreen(): ReactElement {
  return (
    <Screen title="Alerts" back="/more" footer={<TestAlert />}>
      <SectionHeading title="This device" />
      <Readiness />
      <SectionHeading title="Volume" />
      <Volume />
      <Text variant="caption" tone="quiet">
        The media volume of the device applies too, so turn that up.
      </Text>
      <SectionHeading title="During service" />
      <Text tone="quiet">
        Keep the app open on one device that is plugged in. Its screen stays awake while any service
        is on, outside opening hours too.
      </Text>
    </Screen>
  );
}
