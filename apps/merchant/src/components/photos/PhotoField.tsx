import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isUploaded } from '@/api/photos';
import { Button, Column, Field, IconButton, Row } from '@/components/ui';
import { pickPhoto, toUploadable, type PhotoSource } from '@/device/photos';
import { makeStyles, radius, space } from '@/theme';
import { CameraDenied } from './CameraDenied';
import { Photo } from './Photo';

interface PhotoFieldProps {
  /** An upload's url, the address of a file on this device, or null. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Told while a photo is being resized, so that a save can wait for it. */
  onBusy: (busy: boolean) => void;
}

export function PhotoField({ value, onChange, onBusy }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const [resizing, setResizing] = useState<PhotoSource>();
  const [problem, setProblem] = useState<'denied' | 'no camera' | 'unreadable'>();

  async function take(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    const picked = await pickPhoto(source).catch(() => 'failed' as const);
    if (picked === 'cancelled') return;
    if (picked === 'denied') return setProblem('denied');
    if (picked === 'failed') return setProblem(source === 'camera' ? 'no camera' : 'unreadable');
    setResizing(source);
    onBusy(true);
    await toUploadable(picked).then(onChange, () => setProblem('unreadable'));
    setResizing(undefined);
    onBusy(false);
  }

  return (
    <Field label="Photo" error={problem && ERRORS[problem]}>
      <Column gap="sm">
        {value !== null && (
          <View>
            {isUploaded(value) ? (
              <Photo url={value} label="The photo" style={styles.preview} />
            ) : (
              <Image source={value} accessibilityLabel="The photo" style={styles.preview} />
            )}
            <View style={styles.remove}>
              <IconButton icon={Trash} label="Remove photo" onPress={() => onChange(null)} />
            </View>
          </View>
        )}
        <Row wrap>
          {SOURCES.map(({ source, ...look }) => (
            <Button
              {...look}
              key={source}
              grow
              variant="outline"
              loading={resizing === source}
              disabled={resizing !== undefined}
              onPress={() => take(source)}
            />
          ))}
        </Row>
        {problem === 'denied' && <CameraDenied detail="You can still choose a saved photo." />}
      </Column>
    </Field>
  );
}

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: Camera },
  { source: 'library', label: 'Choose', icon: Images },
] as const;

const ERRORS = {
  denied: undefined,
  'no camera': 'The camera could not take a photo. Choose a saved one instead.',
  unreadable: 'That file could not be read as a photo. Choose a JPEG or a PNG.',
};

const useStyles = makeStyles((colors) => ({
  preview: { height: 200, borderRadius: radius.lg, backgroundColor: colors.hairline },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
}));
