import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { fileUrl } from '../../services/files';
import { IconButton } from '../IconButton';
import { Overlay } from '../modals/Overlay';
import { Text } from '../Text';

interface Props {
  fileIds: string[];
  first?: number;
  onClose: () => void;
}

/** Pictures on the whole screen, to pinch or double-tap. Render it only while it is open. */
export function PictureViewer({ fileIds, first = 0, onClose }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const id = fileIds[index] ?? '';
  const place = t('files.pictureOf', { number: index + 1, total: fileIds.length });

  return (
    <Overlay label={place} onClose={onClose} className="bg-black">
      <GestureHandlerRootView>
        <ResumableZoom key={id} maxScale={5}>
          <Image
            alt={place}
            source={{ uri: fileUrl(id) }}
            placeholder={{ uri: fileUrl(id, 'thumbnail') }}
            contentFit="contain"
            placeholderContentFit="contain"
            style={{ width, height }}
          />
        </ResumableZoom>
      </GestureHandlerRootView>
      <View className="absolute right-4" style={{ top: insets.top + 16 }}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {fileIds.length > 1 && (
        <View
          className="absolute flex-row items-center gap-4 self-center rounded-panel bg-black p-2"
          style={{ bottom: insets.bottom + 16 }}
        >
          <IconButton
            icon="chevron-left"
            label={t('files.previous')}
            disabled={index === 0}
            repeats
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="label" tone="white">
            {place}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('files.next')}
            disabled={index === fileIds.length - 1}
            repeats
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </Overlay>
  );
}
