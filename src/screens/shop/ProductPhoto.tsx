import { View } from 'react-native';
import type { FileSize } from '../../../domain/files';
import { Picture } from '../../components/files/Picture';
import { Icon } from '../../components/Icon';
import { fileUrl } from '../../services/files';

interface Props {
  id: string | null | undefined;
  size?: FileSize;
  /** Its box. Without one it is the small square of a row. */
  className?: string;
}

export function ProductPhoto({ id, size = 'thumbnail', className }: Props) {
  const box = className ?? 'h-14 w-14 rounded-control';
  // An old order may name a photo that the merchant has since replaced.
  if (id) return <Picture uri={fileUrl(id, size)} fallback="shopping-bag" className={box} />;
  return (
    <View className={`items-center justify-center bg-raised ${box}`}>
      <Icon name="shopping-bag" tone="muted" size={className ? 44 : 24} />
    </View>
  );
}
