import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';
import { useLook } from '../context/look';
import { tintClasses, type InkTone, type Tone } from './tones';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export function Icon({
  name,
  tone = 'ink',
  size = 22,
}: {
  name: IconName;
  tone?: InkTone;
  size?: number;
}) {
  const { colours, largeText } = useLook();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      color={colours[tone]}
      size={largeText ? size + 4 : size}
    />
  );
}

const squares = {
  row: { box: 'h-11 w-11 rounded-[14px]', size: 22 },
  tile: { box: 'h-[52px] w-[52px] rounded-[18px]', size: 26 },
  hero: { box: 'h-[72px] w-[72px] rounded-panel', size: 36 },
};

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof squares;
}

export function TintedIcon({ name, tone = 'accent', size = 'row' }: TintedIconProps) {
  return (
    <View className={`items-center justify-center ${squares[size].box} ${tintClasses[tone]}`}>
      <Icon name={name} tone={tone} size={squares[size].size} />
    </View>
  );
}
