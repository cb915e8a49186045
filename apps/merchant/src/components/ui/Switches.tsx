import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/device/haptics';
import { SwitchFace } from '@/device/SwitchFace';
import { rowStyles, RowWords, type RowWordsProps } from './ListRow';
import { Tappable, type TappableProps } from './Tappable';

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function switchBehaviour(label: string, { value, onChange, disabled }: SwitchProps): TappableProps {
  return {
    role: 'switch',
    'aria-label': label,
    'aria-checked': value,
    disabled,
    onPress: () => {
      haptics.tap();
      onChange(!value);
    },
  };
}

/** A switch alone, with a thumb-sized target around it. */
export function Toggle({ label, ...state }: SwitchProps & { label: string }): ReactElement {
  return (
    <Tappable {...switchBehaviour(label, state)} style={styles.toggle}>
      <SwitchFace on={state.value} />
    </Tappable>
  );
}

/** A row that is one switch: a tap anywhere on it flips it. */
export function SwitchRow({
  title,
  detail,
  icon,
  ...state
}: SwitchProps & Omit<RowWordsProps, 'tone'>): ReactElement {
  return (
    <Tappable {...switchBehaviour(title, state)} style={rowStyles.row}>
      <RowWords title={title} detail={detail} icon={icon} />
      <SwitchFace on={state.value} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ toggle: { justifyContent: 'center' } });
