import { useQuery } from '@tanstack/react-query';
import {
  Image,
  Platform,
  StyleSheet,
  View,
  type ImageURISource,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../constants/colors.ts';
import { photoFiles } from '../../services/photos/photoFiles';
import { storedPhotoSource } from '../../services/photos/storedPhoto';
import { queryKeys } from '../hooks/queryKeys.ts';
import { Icon } from './Icon.tsx';

interface FrameProps {
  /** Give it a size and corners. */
  style: StyleProp<ViewStyle>;
  /** Left out, a screen reader skips the photo. */
  label?: string;
  fit?: 'cover' | 'contain';
}

/** Android sends a source's headers, and so the token, only when it comes in a list. */
const withHeadersKept = (source: ImageURISource) => (Platform.OS === 'android' ? [source] : source);

export function Photo({ source, style, label, fit }: FrameProps & { source?: ImageURISource }) {
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {source ? (
        <Image source={withHeadersKept(source)} resizeMode={fit ?? 'cover'} style={styles.image} />
      ) : (
        <Icon name="image-outline" size={28} color="outline" />
      )}
    </View>
  );
}

const useSource = (name: string, queryFn: () => Promise<ImageURISource>) =>
  useQuery({
    queryKey: queryKeys.photo(name),
    queryFn,
    staleTime: 'static',
    meta: { persist: false },
  }).data;

/** A photo on the server, which only its owner's token may fetch. */
export function StoredPhoto({
  uri,
  small,
  ...frame
}: FrameProps & { uri: string; small?: boolean }) {
  const path = small ? `${uri}?size=small` : uri;
  return <Photo source={useSource(path, () => storedPhotoSource(path))} {...frame} />;
}

/** A photo that still waits on the phone. */
export function WaitingPhoto({ id, ...frame }: FrameProps & { id: string }) {
  const source = useSource(id, async () => ({ uri: await photoFiles.previewUri(id) }));
  return <Photo source={source} {...frame} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  image: { width: '100%', height: '100%' },
});
