import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useColors } from '@/theme';

/** The platform's switch as a picture: the larger target around it takes the tap. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Switch value={on} color={colors.good} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
