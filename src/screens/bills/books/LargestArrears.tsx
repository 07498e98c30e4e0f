import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Message } from '../../../components/Message';
import { Panel } from '../../../components/Panel';
import { TableRow } from '../../../components/TablePage';
import { Tag } from '../../../components/Tag';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { largestArrears } from '../../../services/books';
import { useArrearsTable } from './useArrearsTable';

// A phone shows the worst few; the overdue figure opens them all.
const shownOnPhone = 3;

function NarrowRow({
  title,
  value,
  tag,
  onPress,
}: ReturnType<ReturnType<typeof useArrearsTable>['row']>) {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 border-t border-line p-2 active:opacity-70"
    >
      <Text variant="strong" className="max-w-full grow">
        {title}
      </Text>
      <Tag {...tag} />
      <Text variant="strong">{value}</Text>
    </Tappable>
  );
}

export function LargestArrears() {
  const { t } = useTranslation();
  const { estateId, wide } = useWorkplace();
  const live = useLive(largestArrears(estateId));
  const { columns, row, remind } = useArrearsTable();

  return (
    <Panel className="max-w-full grow basis-96">
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between pl-2">
        <Text role="heading" aria-level={2} variant="heading">
          {t('books.largestArrears')}
        </Text>
        {live.data?.length ? (
          <Button kind="plain" needsNetwork label={t('books.remind.action')} onPress={remind} />
        ) : null}
      </View>
      <View>
        <Loaded live={live}>
          {(largest) => {
            if (largest.length === 0) {
              return (
                <Message
                  icon="task-alt"
                  tone="good"
                  title={t('books.noArrears')}
                  body={t('books.noArrearsBody')}
                />
              );
            }
            return wide
              ? largest.map((arrears, index) => (
                  <TableRow
                    key={arrears.id}
                    bare
                    item={arrears}
                    columns={columns}
                    first={index === 0}
                    last={false}
                    onPress={row(arrears).onPress}
                  />
                ))
              : largest
                  .slice(0, shownOnPhone)
                  .map((arrears) => <NarrowRow key={arrears.id} {...row(arrears)} />);
          }}
        </Loaded>
      </View>
    </Panel>
  );
}
