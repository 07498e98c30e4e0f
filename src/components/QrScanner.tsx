import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { secondMs } from '../../domain/dates';
import { Message } from './Message';
import { prepareQrDecoder } from './qrDecoder';
import { Text } from './Text';

// The camera reports a code many times a second for as long as it sees it.
const sameCodeGapMs = 3 * secondMs;

interface Props {
  onScan: (text: string) => void;
  /** What to point the camera at. It shows only once there is a picture. */
  hint?: string;
}

export function QrScanner({ onScan, hint }: Props) {
  const { t } = useTranslation();
  const [permission, askPermission] = useCameraPermissions();
  const [broken, setBroken] = useState(false);
  const focused = useIsFocused();
  const last = useRef({ text: '', at: 0 });
  useEffect(prepareQrDecoder, []);

  function report({ data }: { data: string }) {
    const repeat = data === last.current.text && Date.now() - last.current.at < sameCodeGapMs;
    last.current = { text: data, at: Date.now() };
    if (!repeat) onScan(data);
  }

  async function allow() {
    const { granted, canAskAgain } = await askPermission();
    // After a refusal a phone shows no second prompt.
    if (!granted && !canAskAgain && permission?.status === 'denied') await Linking.openSettings();
  }

  if (broken) {
    return (
      <Message
        icon="no-photography"
        tone="bad"
        title={t('common.scanner.needsCamera')}
        body={t('common.scanner.broken')}
        action={{ label: t('common.retry'), onPress: () => setBroken(false) }}
      />
    );
  }
  if (!permission?.granted) {
    return (
      <Message
        icon="photo-camera"
        title={t('common.scanner.needsCamera')}
        body={t(permission?.status === 'denied' ? 'common.scanner.denied' : 'common.scanner.why')}
        action={{ label: t('common.scanner.allow'), onPress: allow }}
      />
    );
  }
  return (
    <>
      <View className="aspect-square w-full items-center justify-center overflow-hidden rounded-hero bg-black">
        {focused && (
          <CameraView
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={report}
            onMountError={() => setBroken(true)}
          />
        )}
        <View className="h-3/5 w-3/5 rounded-panel border-4 border-white" />
      </View>
      {hint ? (
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
