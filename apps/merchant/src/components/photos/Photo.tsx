import { photoAddress } from '@roq/client';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useSession } from '@/state/session';

interface PhotoProps extends Pick<ImageProps, 'style'> {
  /** A record's `photoUrl`. */
  url: string;
  thumbnail?: boolean;
  /** Leave it out where the words beside the photo say what it shows. */
  label?: string;
}

export function Photo({ url, thumbnail, label = '', style }: PhotoProps): ReactElement {
  const serverUrl = useSession((session) => session.serverUrl);
  return (
    <Image
      source={photoAddress(serverUrl, url, thumbnail ? 'thumbnail' : undefined)}
      recyclingKey={url}
      cachePolicy="memory-disk"
      accessibilityLabel={label}
      style={style}
    />
  );
}
