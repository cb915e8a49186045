import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/device/haptics';
import { space } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useOptionStyles } from './useOptionStyles';

interface ChoiceProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` when choosing it drops the others. */
  role?: 'checkbox' | 'radio';
  /** A figure after the label, such as a price. */
  detail?: string;
  disabled?: boolean;
  grow?: boolean;
  /** In a strip that scrolls sideways, where one long name would push the rest out of sight. */
  brief?: boolean;
}

/** A value to pick in a form. Lay several out in a wrapping `Row`. */
export function Choice({
  label,
  selected,
  onPress,
  role = 'checkbox',
  detail,
  disabled,
  grow,
  brief,
}: ChoiceProps): ReactElement {
  const look = useOptionStyles();
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[
        look.option,
        look.box,
        styles.choice,
        brief && styles.brief,
        grow && [look.share, styles.sharing],
        selected && look.chosen,
      ]}
    >
      <Text
        variant={selected ? 'strong' : 'body'}
        numberOfLines={brief ? 1 : undefined}
        style={styles.choiceLabel}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="numberSmall" tone="quiet">
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    maxWidth: '100%',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
  },
  // It gets the row's spare width, so it need not ask for any.
  sharing: { paddingHorizontal: space.sm },
  brief: { maxWidth: 240 },
  choiceLabel: { flexShrink: 1 },
});
