import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOf } from '../../../../domain/dates';
import { formatPhone } from '../../../../domain/phone';
import type { Merchant } from '../../../../domain/shop';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import { useWorkplace } from '../../../context/place';
import { formatDay } from '../../../i18n/format';
import { call } from '../../../services/call';
import { AppointMerchantSheet } from './AppointMerchantSheet';

/** What the office knows of a merchant, and what it can do about them. */
export function MerchantStanding({ merchant, phone }: { merchant: Merchant; phone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duty } = useWorkplace();
  const [appointing, setAppointing] = useState(false);
  const { estateId, merchantId, active, name } = merchant;

  return (
    <>
      <Facts
        facts={[
          [t('common.status'), t(active ? 'merchants.trading' : 'merchants.removed')],
          [t('merchants.since'), formatDay(dayOf(merchant.appointedAt))],
          [t('shop.fields.signInPhone'), formatPhone(phone)],
          [t('shop.fields.servicePhone'), formatPhone(merchant.servicePhone)],
        ]}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          icon="summarize"
          label={t('selling.statement.title')}
          onPress={() => navigation.navigate('OfficeMerchantStatement', { merchantId })}
        />
        {duty === 'manager' && active && (
          <ConfirmButton
            danger
            className="grow"
            words={t('merchants.remove', { returnObjects: true })}
            onConfirm={() => call('shop', 'removeMerchant', { estateId, merchantId })}
          />
        )}
        {duty === 'manager' && !active && phone !== '' && (
          <Button
            kind="soft"
            className="grow"
            needsNetwork
            label={t('merchants.appointAgain')}
            onPress={() => setAppointing(true)}
          />
        )}
      </View>
      {appointing && (
        <AppointMerchantSheet
          name={name}
          phone={formatPhone(phone)}
          onClose={() => setAppointing(false)}
        />
      )}
    </>
  );
}
