import { View } from 'react-native';
import { TintedIcon, type IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';

interface Props<Name extends string> {
  /** One for every section, in the order that they show. */
  looks: Record<NoInfer<Name>, [IconName, Tone]>;
  sections: Record<Name, { title: string; body: string }>;
}

/** A long text as a card for each subject, so that a reader can find theirs. */
export function Explanations<Name extends string>({ looks, sections }: Props<Name>) {
  return (Object.keys(looks) as Name[]).map((name) => (
    <Panel key={name}>
      <View className="flex-row items-center gap-3">
        <TintedIcon name={looks[name][0]} tone={looks[name][1]} />
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {sections[name].title}
        </Text>
      </View>
      <Text tone="muted">{sections[name].body}</Text>
    </Panel>
  ));
}
