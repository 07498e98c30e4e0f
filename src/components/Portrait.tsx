import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useLoadFailure } from '../hooks/useLoadFailure';
import { fileUrl } from '../services/files';
import { Text } from './Text';
import { tintClasses } from './tones';

const tones = ['accent', 'good', 'warning', 'bad', 'sky', 'violet'] as const;
const boxes = {
  small: 'h-9 w-9 rounded-xl',
  row: 'h-11 w-11 rounded-[14px]',
  large: 'h-16 w-16 rounded-[22px]',
};

/** 老, 小 and 阿 begin many nicknames and tell nobody apart, so 老陈 shows as 陈. */
const initialOf = (nickname: string) =>
  [...nickname.replace(/^[老小阿](?=\S)/, '')][0]?.toUpperCase();

interface Props {
  /** Picks the colour, which then stays through a change of nickname. */
  userId: string;
  nickname: string;
  avatarId?: string | null;
  size?: keyof typeof boxes;
}

export function Portrait({ userId, nickname, avatarId, size = 'row' }: Props) {
  const uri = avatarId ? fileUrl(avatarId, 'thumbnail') : null;
  const { failed, onError } = useLoadFailure(uri);
  const seed = [...userId].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const tone = tones[seed % tones.length] ?? 'accent';
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${boxes[size]} ${tintClasses[tone]}`}
    >
      <Text
        variant={size === 'large' ? 'headline' : 'heading'}
        tone={tone}
        allowFontScaling={false}
      >
        {initialOf(nickname)}
      </Text>
      {uri && !failed ? (
        <Image
          alt=""
          source={{ uri }}
          recyclingKey={avatarId}
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      ) : null}
    </View>
  );
}
