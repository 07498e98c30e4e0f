import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '../../../../domain/phone';
import type { Colleague } from '../../../../domain/team';
import { Portrait } from '../../../components/Portrait';
import { TablePage } from '../../../components/TablePage';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useWorkplace } from '../../../context/place';
import { useLive } from '../../../hooks/useLive';
import { teamOf } from '../../../services/team';
import { useUid } from '../../../stores/session';
import { ColleagueSheet } from './ColleagueSheet';

const tones = { manager: 'violet', clerk: 'sky', guard: 'good' } as const;

export function TeamScreen() {
  const { t } = useTranslation();
  const uid = useUid();
  const team = useLive(teamOf(useWorkplace().estateId));
  const [open, setOpen] = useState<{ colleague?: Colleague } | null>(null);

  const nameOf = ({ id, nickname }: Colleague) =>
    id === uid ? t('team.you', { name: nickname }) : nickname;
  const tagOf = ({ duty }: Colleague) => ({ label: t(`console.roles.${duty}`), tone: tones[duty] });
  const contactOf = ({ phone, hasSignedIn }: Colleague) =>
    hasSignedIn ? formatPhone(phone) : `${formatPhone(phone)} · ${t('team.notSignedIn')}`;

  return (
    <>
      <TablePage
        title={t('team.title')}
        actions={[
          { icon: 'person-add', primary: true, label: t('team.add'), onPress: () => setOpen({}) },
        ]}
        live={team}
        empty={{ icon: 'badge', title: t('team.add'), body: t('team.phoneHint') }}
        columns={[
          {
            title: t('team.name'),
            share: 2,
            cell: (colleague) => (
              <View className="max-w-full flex-row items-center gap-3">
                <Portrait size="small" userId={colleague.id} {...colleague} />
                <Text variant="strong" className="shrink">
                  {nameOf(colleague)}
                </Text>
              </View>
            ),
          },
          { title: t('team.phone'), share: 2, cell: contactOf },
          { title: t('team.duty'), cell: (colleague) => <Tag {...tagOf(colleague)} /> },
        ]}
        row={(colleague) => ({
          leading: <Portrait userId={colleague.id} {...colleague} />,
          title: nameOf(colleague),
          detail: contactOf(colleague),
          tag: tagOf(colleague),
          onPress: () => setOpen({ colleague }),
        })}
      />
      {open && <ColleagueSheet {...open} onChanged={team.retry} onClose={() => setOpen(null)} />}
    </>
  );
}
