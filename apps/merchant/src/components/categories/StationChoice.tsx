import { DEFAULT_STATION } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useCategories } from '@/api/lists';
import { Choice, Field, Row, RowGroup, SwitchRow, TextField } from '@/components/ui';

interface StationChoiceProps {
  value: string | null;
  onChange: (station: string | null) => void;
  error?: string;
}

/** One switch, which a shop with only a kitchen leaves off. */
export function StationChoice({ value, onChange, error }: StationChoiceProps): ReactElement {
  const stations = new Set(useCategories().data?.flatMap(({ station }) => station ?? []));
  const known = [...stations].filter((station) => station !== DEFAULT_STATION);
  // The field stays while a name is typed, even as that passes through a known one.
  const [typing, setTyping] = useState(false);
  const elsewhere = typing || value !== DEFAULT_STATION;
  const naming = typing || (elsewhere && value !== null && !known.includes(value));

  function pick(station: string | null): void {
    setTyping(station === '');
    onChange(station);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Not made in the kitchen"
          detail="Such as drinks from a bar, or bottles."
          value={elsewhere}
          onChange={(on) => pick(on ? (known[0] ?? '') : DEFAULT_STATION)}
        />
      </RowGroup>
      {elsewhere && (
        <Field label="Station" hint="A kitchen screen can show only its own station's dishes.">
          <Row wrap role="radiogroup" aria-label="Station">
            {known.map((station) => (
              <Choice
                key={station}
                role="radio"
                label={station}
                selected={!naming && value === station}
                onPress={() => pick(station)}
              />
            ))}
            <Choice role="radio" label="New station" selected={naming} onPress={() => pick('')} />
            <Choice
              role="radio"
              label="Needs no preparing"
              selected={value === null}
              onPress={() => pick(null)}
            />
          </Row>
        </Field>
      )}
      {naming && (
        <TextField
          label="Station name"
          placeholder="Such as Bar or Grill"
          value={value ?? ''}
          error={error}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
