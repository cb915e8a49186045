import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import {
  Field,
  Icon,
  ListRow,
  RowGroup,
  SearchField,
  Sheet,
  Tappable,
  Text,
} from '@/components/ui';
import { makeStyles, radius, size, space } from '@/theme';
import { searchOptions, type Option } from './optionSearch';

export interface PickOneProps {
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
}

interface ListProps {
  label: string;
  searchLabel: string;
  /** Called when the list opens, since it runs to hundreds. */
  listOptions: () => Option[];
}

const SHOWN = 20;

function Matches({
  searchLabel,
  listOptions,
  value,
  onChange,
}: ListProps & PickOneProps): ReactElement {
  const [options] = useState(listOptions);
  const [query, setQuery] = useState('');
  const matches = searchOptions(options, query, value);
  return (
    <>
      <SearchField autoFocus label={searchLabel} value={query} onChangeText={setQuery} />
      {matches.length === 0 ? (
        <Text tone="quiet">Nothing matches. Try the name of the country, in English.</Text>
      ) : (
        <RowGroup>
          {matches.slice(0, SHOWN).map((option) => (
            <ListRow
              key={option.value}
              title={option.title}
              detail={option.detail}
              trailing={option.value === value && <Icon glyph={Check} tone="good" />}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > SHOWN && (
        <Text variant="caption" tone="quiet">
          {`Search to find ${matches.length - SHOWN} more.`}
        </Text>
      )}
    </>
  );
}

/** One value from a long list, found by searching in a sheet. */
export function PickOneField(props: ListProps & PickOneProps): ReactElement {
  const { label, value, onChange, hint, error } = props;
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = value.replaceAll('_', ' ');

  function pick(picked: string): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.box}>
        <Text grow>{shown}</Text>
        <Icon glyph={ChevronDown} tone="quiet" size={18} />
      </Tappable>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Matches {...props} onChange={pick} />
      </Sheet>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
