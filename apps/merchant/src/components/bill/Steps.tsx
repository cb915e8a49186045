import type { Step } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { joinFacts } from '@/components/queue/ticketWords';
import { Card, Column, LeaderRow, SectionHeading, Text } from '@/components/ui';

type Shown = Pick<Step, 'at' | 'text'> & Partial<Step>;

interface StepsProps {
  /** In any order, and from any number of records. */
  steps: Shown[];
  title?: string;
}

/** Who did what, when and why. The oldest is first. */
export function Steps({ steps, title = 'History' }: StepsProps): ReactElement | null {
  const { when } = useStoreTime();
  const { money } = useMoney();
  if (steps.length === 0) return null;
  const inOrder = [...steps].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return (
    <>
      <SectionHeading title={title} />
      <Card role="list" aria-label={title}>
        {inOrder.map(({ at, text, cents, reason, byEmail, undone }, index) => {
          const facts = joinFacts(cents ? money(cents) : null, reason, byEmail, undone && 'undone');
          return (
            <Column key={index} role="listitem" gap="none">
              <LeaderRow figure={<Text variant="number">{when(at)}</Text>}>
                <Text variant="strong" style={undone && styles.undone}>
                  {text}
                </Text>
              </LeaderRow>
              {facts ? (
                <Text variant="caption" tone="quiet">
                  {facts}
                </Text>
              ) : null}
            </Column>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ undone: { textDecorationLine: 'line-through' } });
