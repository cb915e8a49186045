import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactElement } from 'react';
import { useSendTestAlert } from '@/api/devices';
import { Button, Choice, Row, Screen, SectionHeading, Text } from '@/components/ui';
import { usePreferences } from '@/state/preferences';
import { pushGateway } from '@/sync/pushGateway';
import { sound } from './notifications';
import { Readiness } from './Readiness';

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

/** Says that the test arrived only when it has come back the way that an order's alert does. */
function TestAlert(): ReactElement {
  const send = useSendTestAlert();
  const [progress, setProgress] = useState<'idle' | 'sent' | 'arrived'>('idle');
  useEffect(
    () => pushGateway.onReceive(({ data }) => data.kind === 'test' && setProgress('arrived')),
    [],
  );

  async function test(): Promise<void> {
    setProgress('sent');
    if (!(await send.run())) setProgress('idle');
  }

  return (
    <>
      {progress !== 'idle' && (
        <Text role="status" align="center" tone={progress === 'arrived' ? 'good' : 'quiet'}>
          {progress === 'arrived'
            ? 'The test alert reached this device.'
            : 'Sent. It has not reached this device yet.'}
        </Text>
      )}
      <Button
        large
        icon={BellRing}
        label="Send a test alert"
        disabled={send.disabled}
        onPress={test}
      />
    </>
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
        is on, outside opening hours too. A locked phone is woken only if your server has a push
        relay.
      </Text>
    </Screen>
  );
}
