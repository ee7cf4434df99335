import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { photoCache } from '../../services/photos/photoCache';
import { photoFiles } from '../../services/photos/photoFiles';
import { queryKeys } from '../hooks/queryKeys.ts';
import { Icon } from './Icon.tsx';

interface FrameProps {
  /** Give it a size and corners. */
  style: StyleProp<ViewStyle>;
  /** Left out, a screen reader skips the photo. */
  label?: string;
  fit?: 'cover' | 'contain';
}

export function Photo({ uri, style, label, fit }: FrameProps & { uri?: string }) {
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode={fit ?? 'cover'} style={styles.image} />
      ) : (
        <Icon name="image-outline" size={28} color="outline" />
      )}
    </View>
  );
}

const useUri = (name: string, queryFn: () => Promise<string>) =>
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
  return <Photo uri={useUri(path, () => photoCache.uriOf(path))} {...frame} />;
}

/** A photo that still waits on the phone. */
export function WaitingPhoto({ id, ...frame }: FrameProps & { id: string }) {
  return <Photo uri={useUri(id, () => photoFiles.previewUri(id))} {...frame} />;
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
