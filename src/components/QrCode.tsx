import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Always black on white, with a margin: scanners need that in dark mode too. */
export function QrCode({ value, label }: { value: string; label: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-panel bg-white p-5"
    >
      <QRCode value={value} size={220} />
    </View>
  );
}
