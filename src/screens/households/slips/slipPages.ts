import { formatInviteCode, type Estate } from '../../../../domain/households';
import { inviteLink, payLink } from '../../../../domain/links';
import { formatYuan } from '../../../../domain/money';
import type { PaymentSlip, Slip } from '../../../../domain/slips';
import { i18n } from '../../../i18n';
import { formatAddress, formatBuilding, formatFullMoment, formatMonth } from '../../../i18n/format';
import { serverUrl } from '../../../services/backend';
import { html, paper } from '../../../utils/html';
import { paperQr } from '../../../utils/paperQr';

const { t } = i18n;

const styles = `
section{display:grid;grid-template-columns:1fr 1fr;break-inside:avoid}
article{display:flex;flex-direction:column;min-width:0;min-height:66mm;padding:4mm;border:.2mm dashed gray;font-size:9pt}
header{display:flex;justify-content:space-between;gap:2mm}
h1,p{margin:0}h1{font-size:14pt}
svg{flex:none;width:34mm;height:34mm}
.label{margin-top:3mm}.figure{font-size:17pt;font-weight:800;white-space:nowrap}
.line{display:flex;justify-content:space-between;gap:3mm;font-size:8pt;line-height:1.2;white-space:nowrap}
.line span:first-child{overflow:hidden;text-overflow:ellipsis}
footer{margin-top:auto;padding-top:1mm;font-size:7.5pt}`;

const line = (title: string, fen: number) =>
  html`<p class="line"><span>${title}</span><span>${formatYuan(fen)}</span></p>`;

function billLines({ bills, billCount, totalFen }: PaymentSlip) {
  const restFen = bills.reduce((rest, bill) => rest - bill.totalFen, totalFen);
  return [
    bills.map((bill) =>
      line(bill.period ? `${bill.title} · ${formatMonth(bill.period)}` : bill.title, bill.totalFen),
    ),
    restFen > 0 && line(t('slips.otherBills', { count: billCount - bills.length }), restFen),
  ];
}

function partsOf(slip: Slip, estateId: string, building: string, readAt: number) {
  if ('code' in slip) {
    return {
      label: t('households.invite.title'),
      figure: formatInviteCode(slip.code),
      link: inviteLink({ ...slip, estateId, building }),
      body: html`<p>${t('slips.howToJoin')}</p>`,
      notes: [],
    };
  }
  return {
    label: t('slips.owed'),
    figure: formatYuan(slip.totalFen),
    link: payLink(serverUrl(), slip.payQrToken),
    body: billLines(slip),
    notes: [t('slips.asOf', { moment: formatFullMoment(readAt) })],
  };
}

/** A building's slips on A4, two abreast, with lines to cut along. */
export function slipPages(estate: Estate, building: string, slips: Slip[], readAt: number) {
  const office = estate.officePhone ? [t('slips.office', { phone: estate.officePhone })] : [];
  const cards = slips.map((slip) => {
    const { label, figure, link, body, notes } = partsOf(slip, estate.id, building, readAt);
    return html`<article>
      <header>
        <div>
          <p>${estate.name}</p>
          <h1>${formatAddress({ building, unit: slip.unit })}</h1>
          <p class="label">${label}</p>
          <p class="figure">${figure}</p>
        </div>
        ${paperQr(link)}
      </header>
      ${body}
      <footer>${[...notes, ...office].join(' · ')}</footer>
    </article>`;
  });
  const rows = cards.map(
    (_, index) => index % 2 === 0 && html`<section>${cards.slice(index, index + 2)}</section>`,
  );
  return paper(`${estate.name} ${formatBuilding(building)}`, styles, html`${rows}`);
}
