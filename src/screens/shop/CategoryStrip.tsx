import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { categories } from '../../../domain/shop';
import type { Browsing } from '../../../domain/shopSearch';
import { Select } from '../../components/forms/Select';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { tintClasses, type Tone } from '../../components/tones';

type Choice = Browsing['category'];

const looks: Record<Choice, { icon: IconName; tone: Tone }> = {
  all: { icon: 'grid-view', tone: 'accent' },
  fresh: { icon: 'eco', tone: 'good' },
  snacks: { icon: 'bakery-dining', tone: 'warning' },
  pantry: { icon: 'rice-bowl', tone: 'bad' },
  drinks: { icon: 'local-cafe', tone: 'sky' },
  living: { icon: 'cleaning-services', tone: 'violet' },
};

interface Props {
  value: Choice;
  onChange: (category: Choice) => void;
  /** Large text has no room for six in a row, and gets a picker. */
  folded: boolean;
}

export function CategoryStrip({ value: chosen, onChange, folded }: Props) {
  const { t } = useTranslation();
  const title = t('shop.fields.category');
  const options = (['all', ...categories] as const).map((value) => ({
    value,
    label: t(`shop.categories.${value}`),
  }));
  if (folded) return <Select label={title} options={options} value={chosen} onChange={onChange} />;

  return (
    <View role="radiogroup" aria-label={title} className="flex-row justify-between py-1">
      {options.map(({ value, label }) => {
        const { icon, tone } = looks[value];
        const on = value === chosen;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(value)}
            className="items-center gap-1.5 active:opacity-70"
          >
            <View
              className={`h-[46px] w-[46px] items-center justify-center rounded-control ${on ? 'bg-filled' : tintClasses[tone]}`}
            >
              <Icon name={icon} tone={on ? 'white' : tone} size={24} />
            </View>
            <Text variant="tag" tone={on ? 'accent' : 'ink'}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
