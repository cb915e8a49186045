import { amountText, nameKey, type ImportedDish, type ImportProblem } from '@roq/domain';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { RenameCategorySheet } from './RenameCategorySheet';
import {
  changeDish,
  headingAsDish,
  leaveRowOut,
  renameCategory,
  settleRow,
  skipDish,
  type Corrected,
  type Review,
} from './corrections';
import { DishForm, type TypedDish } from './DishForm';

export type Subject = { dish: ImportedDish } | { problem: ImportProblem } | { category: string };

interface CorrectionSheetProps {
  subject: Subject;
  review: Review;
  onCorrect: (review: Review) => void;
  onClose: () => void;
}

function typedDish({ sizes, priceCents, ...dish }: ImportedDish, currency: string): TypedDish {
  const priced = sizes.length > 0 ? sizes : [{ name: '', priceCents }];
  return {
    ...dish,
    sizes: priced.map((size) => ({ ...size, priceCents: amountText(size.priceCents, currency) })),
  };
}

export function CorrectionSheet({
  subject,
  review,
  onCorrect,
  onClose,
}: CorrectionSheetProps): ReactElement | null {
  const { currency } = useMoney();

  /** Answers with why the correction cannot be made, for the form to show. */
  function apply(corrected: Corrected): string | undefined {
    if (typeof corrected === 'string') return corrected;
    onCorrect(corrected);
    return void onClose();
  }

  if ('category' in subject) {
    const { category } = subject;
    const heading = review.headings.find(({ name }) => nameKey(name) === nameKey(category));
    return (
      <RenameCategorySheet
        name={category}
        onSave={(name) => apply(renameCategory(review, category, name))}
        heading={
          heading && { row: heading.row, asDish: () => apply(headingAsDish(review, heading)) }
        }
        onClose={onClose}
      />
    );
  }
  if ('dish' in subject) {
    const { dish } = subject;
    return (
      <DishForm
        title={dish.name}
        typed={typedDish(dish, currency)}
        onSave={(changed) => apply(changeDish(review, dish, changed))}
        onLeaveOut={() => apply(skipDish(review, dish))}
        onClose={onClose}
      />
    );
  }
  const { problem } = subject;
  if (!problem.draft) return null;
  const { size, price, ...cells } = problem.draft;
  return (
    <DishForm
      title={`Row ${problem.row}`}
      question={problem.message}
      typed={{ ...cells, sizes: [{ name: size, priceCents: price }] }}
      onSave={(dish) => apply(settleRow(review, problem, dish))}
      onLeaveOut={() => apply(leaveRowOut(review, problem))}
      onClose={onClose}
    />
  );
}
