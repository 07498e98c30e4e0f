import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { GradientPanel } from '../../components/Panel';
import { Text } from '../../components/Text';

/** The gradient card of the screens that come before sign-in. */
export function Headline({ icon, title, body }: { icon: IconName; title: string; body: string }) {
  return (
    <GradientPanel tone="accent">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-[14px] bg-veil">
          <Icon name={icon} tone="white" />
        </View>
        <Text role="heading" aria-level={2} variant="title" tone="white" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="white">{body}</Text>
    </GradientPanel>
  );
}
