import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraDenied } from '@/components/photos/CameraDenied';
import { Banner, LoadingState, Text } from '@/components/ui';
import { useCameraAccess } from '@/device/cameraAccess';
import { host } from '@/device/host';
import { makeStyles, radius, space } from '@/theme';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const BY_NUMBER = 'You can still find an order by its number.';

/** Reports each code in view, many times a second. */
export function Viewfinder({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const styles = useStyles();
  const access = useCameraAccess();
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);

  // On the web, the camera keeps the first handler that it was given.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });

  if (host.insecure || failed || access === 'unavailable') {
    const title = host.insecure ? 'The camera needs HTTPS' : 'The camera did not start';
    // Another app may have had the camera, or iOS may only have reset it.
    const retry = failed ? { label: 'Try again', onPress: () => setFailed(false) } : undefined;
    return <Banner icon={CameraOff} title={title} detail={BY_NUMBER} action={retry} />;
  }
  if (access === 'denied') return <CameraDenied detail={BY_NUMBER} />;
  return (
    <View style={styles.window}>
      {access === 'granted' && focused ? (
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => latest.current(data)}
          onMountError={() => setFailed(true)}
        />
      ) : (
        <LoadingState />
      )}
      <View style={styles.frame} />
      <Text variant="label" align="center" style={styles.hint}>
        Hold the pickup code inside the frame
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  window: {
    flex: 1,
    minHeight: 240,
    maxHeight: 460,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.codeInk,
  },
  hint: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    padding: space.sm,
    color: colors.codePaper,
    backgroundColor: colors.codeInk,
  },
  frame: {
    position: 'absolute',
    width: 200,
    height: 200,
    borderWidth: 3,
    borderRadius: radius.xl,
    borderColor: colors.accentFill,
  },
}));
