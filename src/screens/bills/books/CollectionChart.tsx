import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { collectionPercent, type MonthTotals } from '../../../../domain/books';
import { startOf, wallClock, type Month } from '../../../../domain/dates';
import { formatYuan } from '../../../../domain/money';
import { Panel } from '../../../components/Panel';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useWorkplace } from '../../../context/place';
import { formatMonth } from '../../../i18n/format';

interface BarProps {
  totals: MonthTotals;
  chosen: boolean;
  onPress: () => void;
}

function Bar({ totals, chosen, onPress }: BarProps) {
  const { t } = useTranslation();
  const { wide } = useWorkplace();
  const percent = collectionPercent(totals);
  const fullHeight = wide ? 250 : 96;
  const spoken = percent === null ? t('books.nothingBilled') : `${percent}%`;

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={`${formatMonth(totals.month)}: ${spoken}`}
      onPress={onPress}
      className="flex-1 items-center justify-end gap-1.5 active:opacity-70"
      style={{ minHeight: fullHeight }}
    >
      <Text variant={wide ? 'label' : 'tag'} maxFontSizeMultiplier={1.1}>
        {percent === null ? '–' : spoken}
      </Text>
      <View
        className={`w-5/6 rounded-xl ${chosen ? 'bg-accent' : 'bg-accent opacity-30'}`}
        style={{ height: Math.max((fullHeight * (percent ?? 0)) / 100, 4) }}
      />
      <Text variant="tag" tone={chosen ? 'accent' : 'muted'} maxFontSizeMultiplier={1.1}>
        {wallClock(startOf(totals.month)).format(t('books.shortMonth'))}
      </Text>
    </Tappable>
  );
}

interface Props {
  totals: MonthTotals[];
  chosen: Month;
  onChoose: (month: Month) => void;
}

/** How much of each month's bills has come in. Choosing a bar shows that month's figures. */
export function CollectionChart({ totals, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const shown = totals.find(({ month }) => month === chosen);
  return (
    <Panel className="max-w-full grow basis-96">
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-2">
        <Text role="heading" aria-level={2} variant="heading">
          {t('books.collectionRate')}
        </Text>
        <Text variant="caption">{formatMonth(chosen)}</Text>
      </View>
      <View role="radiogroup" aria-label={t('books.collectionRate')} className="grow flex-row">
        {totals.map((each) => (
          <Bar
            key={each.month}
            totals={each}
            chosen={each === shown}
            onPress={() => onChoose(each.month)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 border-t border-line px-2 pt-3">
        {(['paidFen', 'settledFen', 'owedFen'] as const).map((part) => (
          <View key={part}>
            <Text variant="caption">{t(`books.parts.${part}`)}</Text>
            <Text variant="strong">{formatYuan(shown?.[part] ?? 0)}</Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}
