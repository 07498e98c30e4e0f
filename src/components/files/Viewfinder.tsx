import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shrink, type LocalFile } from '../../utils/pickers';
import { Button } from '../Button';
import { Toggle } from '../forms/Toggle';
import { Message } from '../Message';

/** Takes one photo without leaving the app. The camera must be allowed already. */
export function Viewfinder({ onTaken }: { onTaken: (picture: LocalFile) => unknown }) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [lit, setLit] = useState(false);

  async function take() {
    const photo = await camera.current?.takePictureAsync();
    if (photo) await onTaken(await shrink(photo));
  }

  if (state === 'broken') {
    return (
      // The sheet around it does not scroll, and large text can outgrow a small phone.
      <ScrollView tabIndex={0}>
        <Message
          icon="no-photography"
          tone="bad"
          title={t('files.camera.unavailable')}
          body={t('files.camera.why')}
          action={{ label: t('common.retry'), onPress: () => setState('starting') }}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-panel bg-black">
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          enableTorch={lit}
          onCameraReady={() => setState((now) => (now === 'starting' ? 'ready' : now))}
          onMountError={() => setState('broken')}
        />
      </View>
      <Toggle label={t('files.camera.light')} on={lit} onChange={setLit} />
      <Button
        icon="photo-camera"
        label={t('files.camera.shutter')}
        disabled={state !== 'ready'}
        onPress={take}
      />
    </>
  );
}
