import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** The shape of rows that are on their way. */
export function LoadingRows({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulse}>
      <View className="gap-3">
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            className="flex-row items-center gap-3 rounded-panel border border-line bg-surface p-4"
          >
            <View className="h-11 w-11 rounded-[14px] bg-raised" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-raised" />
              <View className="h-3 w-2/5 rounded-full bg-raised" />
            </View>
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
