import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../../domain/money';
import type { Seller } from '../../../../domain/shop';
import { Loaded } from '../../../components/Loaded';
import { GradientPanel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useLive } from '../../../hooks/useLive';
import { takingsIn, type Period } from '../../../services/shop';

function Part({ fen, children }: PropsWithChildren<{ fen: number }>) {
  return (
    <View className="grow rounded-control bg-veil px-4 py-2.5">
      <Text variant="caption" tone="white">
        {children}
      </Text>
      <Text variant="heading" tone="white">
        {formatYuan(fen)}
      </Text>
    </View>
  );
}

/** A merchant's sales less their refunds, over a day or a month. */
export function TakingsPanel({
  label,
  seller,
  period,
}: {
  label: string;
  seller: Seller;
  period: Period;
}) {
  const { t } = useTranslation();
  return (
    <Loaded live={useLive(takingsIn(seller, period))} rows={2}>
      {({ sold, refunded }) => (
        <GradientPanel tone="accent">
          <View>
            <Text tone="white">{label}</Text>
            <Text variant="display" tone="white" maxFontSizeMultiplier={1.2}>
              {formatYuan(sold.fen - refunded.fen)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-3">
            <Part fen={sold.fen}>{t('selling.statement.sales', { count: sold.count })}</Part>
            <Part fen={refunded.fen}>
              {t('selling.statement.refunds', { count: refunded.count })}
            </Part>
          </View>
        </GradientPanel>
      )}
    </Loaded>
  );
}
