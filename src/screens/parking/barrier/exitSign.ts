import { exitLink, type ParkingGate, type Tariff } from '../../../../domain/parking';
import { i18n } from '../../../i18n';
import { serverUrl } from '../../../services/backend';
import { html, paper } from '../../../utils/html';
import { paperQr } from '../../../utils/paperQr';
import { tariffText } from '../wording';

const { t } = i18n;

const styles = `
main { padding-top: 15mm; font-size: 18pt; text-align: center; }
h1 { margin: 0; font-size: 40pt; }
svg { width: 150mm; height: 150mm; }`;

/** The sign at an exit, large enough to scan from the driver's seat. */
export const exitSign = (gate: ParkingGate, tariff: Tariff) =>
  paper(
    t('barrier.qrOf', { gate: gate.name }),
    styles,
    html`<main>
      <h1>${t('carPark.sign.heading')}</h1>
      <p>${gate.name}</p>
      ${paperQr(exitLink(serverUrl(), gate.id))}
      <p>${t('carPark.sign.how')}</p>
      <p>${tariffText(tariff)}</p>
    </main>`,
  );
