import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../domain/money';
import { totalFenOf, type OrderLine } from '../../../domain/shop';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { ProductPhoto } from './ProductPhoto';

interface Props<Line> {
  lines: Line[];
  /** Drawn under a line. */
  remark?: (line: Line) => ReactNode;
}

/** What is being bought, and its total. */
export function LinesPanel<Line extends OrderLine>({ lines, remark }: Props<Line>) {
  const { t } = useTranslation();
  return (
    <Panel>
      {lines.map((line) => (
        <Fragment key={line.productId}>
          <View className="flex-row items-center gap-3">
            <ProductPhoto id={line.photoId} />
            <View className="flex-1 gap-0.5">
              <Text variant="strong">{line.name}</Text>
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="caption">{`${formatYuan(line.priceFen)} × ${line.qty}`}</Text>
                <Text>{formatYuan(totalFenOf([line]))}</Text>
              </View>
            </View>
          </View>
          {remark?.(line)}
        </Fragment>
      ))}
      <View className="flex-row justify-between gap-4 border-t border-line pt-3">
        <Text variant="heading">{t('common.total')}</Text>
        <Text variant="heading">{formatYuan(totalFenOf(lines))}</Text>
      </View>
    </Panel>
  );
}
