import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLoadFailure } from '../../hooks/useLoadFailure';
import { Icon, type IconName } from '../Icon';

interface Props extends Pick<ViewProps, 'className' | 'style'> {
  /** From `fileUrl`, or a picture on this phone. */
  uri: string;
  fit?: ImageContentFit;
  /** Drawn when the picture does not load. */
  fallback?: IconName;
}

/** A picture in a box of the caller's size. What holds it says what it shows. */
export function Picture({ uri, fit = 'cover', fallback, className = '', style }: Props) {
  const { failed, onError } = useLoadFailure(uri);
  return (
    <View
      aria-hidden
      style={style}
      className={`items-center justify-center overflow-hidden bg-raised ${className}`}
    >
      {failed ? (
        <Icon name={fallback ?? 'broken-image'} tone="muted" />
      ) : (
        <Image
          alt=""
          source={{ uri }}
          recyclingKey={uri}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      )}
    </View>
  );
}
