import { View } from 'react-native';
import { Text } from './Text';
import { tintClasses } from './tones';

const tones = ['accent', 'good', 'warning', 'bad', 'sky', 'violet'] as const;
const boxes = {
  small: 'h-9 w-9 rounded-xl',
  row: 'h-11 w-11 rounded-[14px]',
  large: 'h-16 w-16 rounded-[22px]',
};

interface Props {
  /** Picks the colour, which then stays through a change of nickname. */
  userId: string;
  nickname: string;
  size?: keyof typeof boxes;
}

export function Portrait({ userId, nickname, size = 'row' }: Props) {
  const seed = [...userId].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const tone = tones[seed % tones.length] ?? 'accent';
  return (
    <View aria-hidden className={`items-center justify-center ${boxes[size]} ${tintClasses[tone]}`}>
      <Text
        variant={size === 'large' ? 'headline' : 'heading'}
        tone={tone}
        allowFontScaling={false}
      >
        {[...nickname][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
