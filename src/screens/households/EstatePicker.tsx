import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerBox } from '../../components/forms/PickerBox';
import { SearchBox } from '../../components/forms/TextBox';
import { LiveList } from '../../components/LiveList';
import { noMatch } from '../../components/Message';
import { Sheet } from '../../components/modals/Sheet';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import { estateById, estatesNamed } from '../../services/households';

interface Props {
  /** The estate's id, or empty. */
  value: string;
  onChange: (estateId: string) => void;
  invalid?: boolean;
}

function EstateChoices({ onChange }: Pick<Props, 'onChange'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchBox label={t('common.search')} value={search} onChangeText={setSearch} />
      <LiveList
        live={useLive(estatesNamed(search))}
        renderItem={({ id, name, city }) => (
          <Row icon="apartment" title={name} detail={city} onPress={() => onChange(id)} />
        )}
        empty={noMatch()}
      />
    </>
  );
}

export function EstatePicker({ value, onChange, invalid }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = useLive(value ? estateById(value) : null).data;
  const label = t('households.estate');

  function choose(estateId: string) {
    setOpen(false);
    if (estateId !== value) onChange(estateId);
  }

  return (
    <>
      <PickerBox
        label={label}
        shown={chosen?.name}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <EstateChoices onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
