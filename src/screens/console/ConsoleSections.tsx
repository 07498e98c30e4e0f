import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useWorkplace } from '../../context/place';
import {
  startsGroup,
  useConsoleMenu,
  useMenuBadge,
  type MenuEntry,
} from '../../navigation/consoleMenu';

function SectionRow({ entry }: { entry: MenuEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMenuBadge(entry);
  return (
    <Row
      icon={entry.icon}
      title={t(entry.label)}
      tag={count ? { label: t('console.waiting', { count }), tone: 'bad' } : undefined}
      onPress={() => navigation.dispatch(CommonActions.navigate(entry.route))}
    />
  );
}

/** A console's other screens, for a window that has no room for the side menu. */
export function ConsoleSections({ selling = false }) {
  const { t } = useTranslation();
  const { name } = useRoute();
  const { estateId, wide } = useWorkplace();
  const entries = useConsoleMenu(estateId).filter(
    ({ route, needs }) => route !== name && (needs === 'merchant') === selling,
  );
  if (wide) return null;
  return entries.map((entry, index) => (
    <Fragment key={entry.route}>
      {startsGroup(entries, index) && (
        <SectionTitle>{t(`console.groups.${entry.group}`)}</SectionTitle>
      )}
      <SectionRow entry={entry} />
    </Fragment>
  ));
}
