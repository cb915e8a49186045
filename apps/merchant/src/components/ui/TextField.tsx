import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { fonts, makeStyles, radius, size, space, useColors } from '@/theme';
import { IconButton } from './Button';
import { Field, type FieldWords } from './Field';
import { Icon } from './Icon';
import { Input } from './Input';

export interface TextFieldProps extends FieldWords, Omit<TextInputProps, 'style'> {
  /** For numbers and codes. */
  mono?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  mono,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, mono && styles.mono, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

/** A text field bound to one string of a react-hook-form form, with that string's error. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} tone="quiet" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton plain icon={X} label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.late, outlineColor: colors.late },
  leading: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: fonts.words,
    // Safari zooms the page in on any smaller input.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: fonts.mono },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
}));
