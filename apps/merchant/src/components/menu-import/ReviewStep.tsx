import {
  changesDish,
  countOf,
  planImport,
  type ImportOutcome,
  type MenuPreview,
  type WholeMenu,
} from '@roq/domain';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useCategories, useMenuItems, useOptionGroups } from '@/api/lists';
import { useImportMenu } from '@/api/menuImport';
import { Button, Column, confirmDiscard, Loaded, Row, Screen, Text } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { useLeave } from '@/lib/useLeave';
import type { Review } from './corrections';
import { CorrectionSheet, type Subject } from './CorrectionSheet';
import { ReviewList } from './ReviewList';
import { reviewRows } from './reviewRows';

interface ReviewStepProps {
  fileName: string;
  preview: MenuPreview;
  onChooseColumns: () => void;
  onStartOver: () => void;
}

function outcomeWords({ added, changed, unchanged }: ImportOutcome): string {
  const counts = { new: added, changed, unchanged };
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  return parts.map(([word, count]) => `${count} ${word}`).join(', ') || 'No dishes found';
}

/** Live, so that the changes shown are from the prices as they are now. */
function useWholeMenu(): {
  data: WholeMenu | undefined;
  error: Error | null;
  refetch: () => unknown;
} {
  const queries = [useCategories(), useMenuItems(), useOptionGroups()] as const;
  const [{ data: categories }, { data: dishes }, { data: groups }] = queries;
  return {
    data: categories && dishes && groups && { categories, dishes, groups },
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => queries.map(({ refetch }) => refetch()),
  };
}

export function ReviewStep({
  fileName,
  preview,
  onChooseColumns,
  onStartOver,
}: ReviewStepProps): ReactElement {
  const menu = useWholeMenu();
  const importing = useImportMenu();
  const [corrected, setCorrected] = useState<Review>();
  const [subject, setSubject] = useState<Subject>();
  const [done, setDone] = useState(false);
  const review = corrected ?? { ...preview, skipped: [] };

  const navigation = useNavigation();
  usePreventRemove(corrected !== undefined && !done, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  const leave = useEffectEvent(useLeave(() => router.dismissTo('/menu')));
  useEffect(() => {
    if (done) leave();
  }, [done]);

  const plans = menu.data ? planImport(review.dishes, menu.data) : [];
  const wanted = plans.filter(({ incoming }) => !review.skipped.includes(incoming));
  // Only what was shown as new or changed is sent, so no other price can be replaced unseen.
  const news = wanted.filter((plan) => !plan.current || changesDish(plan));
  const added = news.filter(({ current }) => !current).length;
  const counts = { added, changed: news.length - added, unchanged: wanted.length - news.length };
  const unclear = review.problems.filter(({ kind }) => kind === 'unclear').length;

  async function submit(): Promise<void> {
    const outcome = await importing.run(news.map(({ incoming }) => incoming));
    if (!outcome) return;
    haptics.success();
    toast.success('Menu imported', { detail: outcomeWords(outcome) });
    setDone(true);
  }

  async function stepBack(step: () => void): Promise<void> {
    if (!corrected || (await confirmDiscard())) step();
  }

  const summary = (
    <Column gap="none">
      <Text variant="heading">{outcomeWords(counts)}</Text>
      <Text variant="caption" tone="quiet">
        {[fileName, preview.format].join(' · ')}
      </Text>
      <Row wrap gap="none">
        <Button variant="text" label="Change columns" onPress={() => stepBack(onChooseColumns)} />
        <Button variant="text" label="Start over" onPress={() => stepBack(onStartOver)} />
      </Row>
    </Column>
  );
  return (
    <Screen
      title="Check the import"
      back="/menu"
      scroll={false}
      footer={
        <>
          {unclear > 0 && (
            <Text variant="caption" tone="quiet" align="center">
              {countOf(unclear, 'unclear row')} will be left out unless corrected.
            </Text>
          )}
          <Button
            large
            label={
              news.length > 0
                ? `Import ${countOf(news.length, 'dish', 'dishes')}`
                : 'Nothing to import'
            }
            loading={importing.pending}
            disabled={importing.disabled || done || news.length === 0}
            onPress={submit}
          />
        </>
      }
    >
      <Loaded query={menu}>
        {() => (
          <ReviewList
            rows={reviewRows(review, plans)}
            header={summary}
            onOpen={(opened) => importing.pending || setSubject(opened)}
          />
        )}
      </Loaded>
      {subject && (
        <CorrectionSheet
          subject={subject}
          review={review}
          onCorrect={setCorrected}
          onClose={() => setSubject(undefined)}
        />
      )}
    </Screen>
  );
}
