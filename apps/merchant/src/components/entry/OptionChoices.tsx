import { choiceRule, type OptionGroup } from '@roq/domain';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { Choice, Column, Row, SectionHeading } from '@/components/ui';
import { chosenIn, toggleChoice } from './choices';

interface OptionChoicesProps {
  groups: OptionGroup[];
  optionIds: string[];
  onChange: (optionIds: string[]) => void;
}

export function OptionChoices({ groups, optionIds, onChange }: OptionChoicesProps): ReactElement[] {
  const { amount } = useMoney();
  return groups.map((group) => {
    const chosen = chosenIn(group, optionIds);
    const single = group.maxChoices === 1;
    const full = !single && chosen.length >= group.maxChoices;
    return (
      <Column key={group.id} gap="sm">
        <SectionHeading title={`${group.name} · ${choiceRule(group)}`} />
        <Row wrap role={single ? 'radiogroup' : 'group'} aria-label={group.name}>
          {group.choices.map(({ id, name, priceCents, onSale }) => {
            const selected = chosen.includes(id);
            const price = priceCents > 0 ? `+${amount(priceCents)}` : undefined;
            return (
              <Choice
                key={id}
                role={single ? 'radio' : 'checkbox'}
                label={name}
                detail={onSale ? price : 'sold out'}
                selected={selected}
                disabled={!selected && (full || !onSale)}
                onPress={() => onChange(toggleChoice(optionIds, group, id))}
              />
            );
          })}
        </Row>
      </Column>
    );
  });
}
