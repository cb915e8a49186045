import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, space, useColors } from '@/theme';

interface QrCodeProps {
  value: string;
  /** The whole square, with the light margin that scanners need. */
  size: number;
  label: string;
  greyedOut?: boolean;
}

export function QrCode({ value, size, label, greyedOut }: QrCodeProps): ReactElement {
  const { codeInk, codePaper } = useColors();
  const padding = Math.max(space.sm, Math.round(size * 0.06));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.paper,
        { padding, width: size, backgroundColor: codePaper },
        greyedOut && styles.greyedOut,
      ]}
    >
      <QRCode value={value} size={size - 2 * padding} color={codeInk} backgroundColor={codePaper} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.sm },
  greyedOut: { opacity: 0.15 },
});
