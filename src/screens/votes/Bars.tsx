import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumOf } from '../../../domain/votes';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

interface BarProps {
  label: string;
  figure: string;
  part: number;
  whole: number;
}

function Bar({ label, figure, part, whole }: BarProps) {
  const share = part / (whole || 1);
  // Rounded down, so that just short of a half or of two thirds never reads as reaching it.
  const percent = Math.floor((part * 1000) / (whole || 1)) / 10;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" className="max-w-full">
          {label}
        </Text>
        <Text variant="caption" className="max-w-full">{`${figure} · ${percent}%`}</Text>
      </View>
      <ProgressBar label={`${label}: ${figure}`} share={share} />
    </View>
  );
}

export function OptionBars({ options, counts }: { options: string[]; counts: number[] }) {
  const { t } = useTranslation();
  return counts.map((count, index) => (
    <Bar
      key={index}
      label={options[index] ?? ''}
      figure={t('votes.results.ballots', { count })}
      part={count}
      whole={sumOf(counts)}
    />
  ));
}

export function TurnoutBar({ ballots, households }: { ballots: number; households: number }) {
  const { t } = useTranslation();
  const figure = t('votes.results.households', { ballots, count: households });
  return (
    <View className="border-t border-line pt-3">
      <Bar label={t('votes.results.turnout')} figure={figure} part={ballots} whole={households} />
    </View>
  );
}
