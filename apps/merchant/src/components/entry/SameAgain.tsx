import { portionsOf, type Order } from '@roq/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { recipeOf, repeatOf, type DraftLine } from './draft';
import { Strip } from './Strip';

interface SameAgainProps {
  /** The party's, the oldest first. */
  rounds: Order[];
  onAdd: (lines: DraftLine[]) => void;
}

/** The party's whole last round, or one more of anything that it has had, made the same way. */
export function SameAgain({ rounds, onAdd }: SameAgainProps): ReactElement | null {
  const last = rounds.at(-1)?.lines ?? [];
  if (last.length === 0) return null;
  const newestFirst = [...rounds].reverse().flatMap(({ lines }) => lines);
  const had = new Map(newestFirst.map((line) => [recipeOf(repeatOf(line)), line]));
  return (
    <Strip role="group" aria-label="Ordered before">
      <Button
        variant="outline"
        icon={Repeat}
        label={`Same again · ${portionsOf(last)}`}
        onPress={() => onAdd(last.map(repeatOf))}
      />
      {[...had].map(([recipe, line]) => (
        <Button
          key={recipe}
          repeats
          variant="outline"
          label={[`+ ${line.name}`, ...line.options.map(({ name }) => name), line.note]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onAdd([{ ...repeatOf(line), qty: 1 }])}
        />
      ))}
    </Strip>
  );
}
