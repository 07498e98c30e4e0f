import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePlatePart } from '../../../domain/plate';
import { Chips } from '../../components/forms/Chips';
import { SearchBox } from '../../components/forms/TextBox';
import { noMatch } from '../../components/Message';

/** The search box and status chips above the office's lists of vehicles and stays. */
export function usePlateFilter<Status extends string>(
  statuses: readonly [Status, ...Status[]],
  labelOf: (status: Status) => string,
) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(statuses[0]);
  const [typed, setTyped] = useState('');
  const part = parsePlatePart(typed);
  const options = statuses.map((value) => ({ value, label: labelOf(value) }));

  return {
    status,
    part,
    noMatch: part ? noMatch() : null,
    controls: (
      <>
        <SearchBox
          label={t('parking.plate.search')}
          placeholder={t('barrier.find')}
          autoCapitalize="characters"
          value={typed}
          onChangeText={setTyped}
        />
        <Chips label={t('common.status')} options={options} value={status} onChange={setStatus} />
      </>
    ),
  };
}
