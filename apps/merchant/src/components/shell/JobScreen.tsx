import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactElement } from 'react';
import { StationChoices } from '@/components/kitchen/StationChoices';
import { useAllStations } from '@/components/kitchen/useStations';
import { Button, Choice, Row, Screen, SectionHeading, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { usePreferences, type Job } from '@/state/preferences';
import { JOBS } from './jobs';

export function JobScreen(): ReactElement {
  const chosen = usePreferences(({ job }) => job);
  const cooks = chosen === 'kitchen';
  const severalStations = useAllStations().length > 1;
  return (
    <Screen
      title="This device's job"
      back="/more"
      footer={
        cooks && (
          <Button
            large
            icon={ChefHat}
            label="Open the kitchen view"
            onPress={() => goToTab('/kitchen')}
          />
        )
      }
    >
      <Row wrap role="radiogroup" aria-label="Job">
        {(Object.keys(JOBS) as Job[]).map((job) => (
          <Choice
            key={job}
            grow
            role="radio"
            label={JOBS[job].label}
            selected={job === chosen}
            onPress={() => usePreferences.setState({ job })}
          />
        ))}
      </Row>
      <Text>{JOBS[chosen].detail}</Text>
      {cooks && severalStations && (
        <>
          <SectionHeading title="Stations" />
          <Row wrap>
            <StationChoices />
          </Row>
        </>
      )}
      <Text tone="quiet">
        Whatever the job, a new order rings here, and every screen stays within reach.
      </Text>
    </Screen>
  );
}
