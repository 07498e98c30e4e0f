import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../forms/TextBox';
import { Icon } from '../Icon';
import { ListCell } from '../ListCell';
import { Message } from '../Message';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useTargetClass } from '../tones';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

const searchFrom = 8;

/** Picks one of many. A long list can be searched. */
export function OptionSheet<Value>({ title, options, chosen, onChoose, onClose }: Props<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const target = useTargetClass();

  const draw = ({ value, label }: Option<Value>) => (
    <Tappable
      key={String(value)}
      role="radio"
      aria-checked={value === chosen}
      onPress={() => {
        onChoose(value);
        onClose();
      }}
      className={`mb-2 flex-row items-center gap-3 rounded-control border border-line bg-surface px-4 py-3 active:opacity-70 ${target}`}
    >
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      {value === chosen && <Icon name="check" tone="accent" size={20} />}
    </Tappable>
  );

  if (options.length < searchFrom) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.map(draw)}
      </Sheet>
    );
  }
  const wanted = search.normalize('NFKC').trim().toLowerCase();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox label={t('common.search')} value={search} onChangeText={setSearch} />
      <FlashList
        data={options.filter(({ label }) => label.toLowerCase().includes(wanted))}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => draw(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Message
            icon="search-off"
            title={t('common.noMatch.title')}
            body={t('common.noMatch.body')}
          />
        }
      />
    </Sheet>
  );
}
