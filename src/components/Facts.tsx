import { View } from 'react-native';
import { formatYuan, sumFen } from '../../domain/money';
import { Panel } from './Panel';
import { Text } from './Text';

type Fact = [label: string, value: string | null | undefined | false | 0];

/** Labelled values. Those without a value are left out. */
export function Facts({ facts }: { facts: Fact[] }) {
  return (
    <Panel>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} className="flex-row flex-wrap justify-between gap-x-4">
            <Text tone="muted">{label}</Text>
            <Text selectable className="max-w-full">
              {value}
            </Text>
          </View>
        ))}
    </Panel>
  );
}

interface AmountsProps {
  lines: { title: string; amountFen: number }[];
  totalLabel: string;
}

/** Lines of money, and their sum. */
export function Amounts({ lines, totalLabel }: AmountsProps) {
  return (
    <Panel>
      {lines.map(({ title, amountFen }, index) => (
        <View key={index} className="flex-row justify-between gap-4">
          <Text className="flex-1">{title}</Text>
          <Text>{formatYuan(amountFen)}</Text>
        </View>
      ))}
      <View className="flex-row justify-between gap-4 border-t border-line pt-3">
        <Text variant="heading">{totalLabel}</Text>
        <Text variant="heading">{formatYuan(sumFen(lines))}</Text>
      </View>
    </Panel>
  );
}
