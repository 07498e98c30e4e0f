import { sortNaturally } from '../../../domain/households';
import { everyBuilding } from '../../../domain/notices';
import { i18n } from '../../i18n';
import { formatAddress, formatBuilding } from '../../i18n/format';
import type { SentNotice } from '../../services/notices';

const { t } = i18n;

export const formatBuildings = (buildings: string[]) =>
  buildings.includes(everyBuilding)
    ? t('notices.audiences.estate')
    : sortNaturally(buildings).map(formatBuilding).join(t('notices.listSeparator'));

export const formatAudience = ({ buildings, values: { address } }: SentNotice) =>
  address ? formatAddress(address) : formatBuildings(buildings);
