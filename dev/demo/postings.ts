import { dayMs, hourMs } from '../../domain/dates';
import type { Posting } from '../../domain/postings';
import { randomId } from '../../functions/src/shared/ids';
import { draw, uploadAs } from './files';
import type { Demo } from './households';

const playground = `<rect width="100" height="100" fill="#BAE6FD"/><circle cx="82" cy="18" r="9" fill="#FDE047"/>
  <rect y="68" width="100" height="32" fill="#4ADE80"/><ellipse cx="48" cy="82" rx="40" ry="10" fill="#FDBA74"/>
  <path d="M22 80V44M38 80V44M22 56h16M22 64h16M22 72h16" stroke="#4F46E5" stroke-width="2.5"/>
  <path d="M17 45l13-14 13 14z" fill="#E11D48"/>
  <path d="M38 55c16 0 16 25 36 25" fill="none" stroke="#F59E0B" stroke-width="5" stroke-linecap="round"/>`;

/** One page of plain lines. */
function pdfOf(lines: string[]) {
  const text = `BT /F1 14 Tf 24 TL 72 770 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${text.length}>>stream\n${text}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let [body, table] = ['%PDF-1.4\n', 'xref\n0 6\n0000000000 65535 f \n'];
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}${table}trailer<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

export async function seedPostings({ as, say, now, estateId, uids }: Demo) {
  type Content = Pick<Posting, 'category' | 'title' | 'body'> & Partial<Posting>;
  async function publish(
    at: number,
    { attachments = [], supersedesId = null, ...content }: Content,
  ) {
    const [postingId, fileIds] = [randomId(), attachments.map(({ id }) => id)];
    await as('clerk', at)('postings', 'publish', {
      ...content,
      estateId,
      postingId,
      fileIds,
      supersedesId,
    });
    return postingId;
  }

  const accounts = pdfOf([
    'Shared income, last quarter',
    'Lift advertising: CNY 24,000',
    'Visitor parking: CNY 18,650',
  ]);
  const [statement, picture] = await Promise.all([
    uploadAs(uids.clerk, 'posting', accounts, say('公共收益明细', 'Shared income')),
    draw(playground).then((png) => uploadAs(uids.clerk, 'posting', png)),
  ]);

  await publish(now - 45 * dayMs, {
    category: 'other',
    title: say('电梯年检结果', 'Yearly lift inspection'),
    body: say(
      '小区 6 部电梯均已通过年检，合格证张贴在轿厢内。',
      'All six lifts passed. Each certificate is displayed in its car.',
    ),
  });
  const mistaken = await publish(now - 9 * dayMs, {
    category: 'accounts',
    title: say('上季度公共收益', 'Shared income, last quarter'),
    body: say(
      '电梯广告 24,000 元，访客停车 16,850 元，合计 40,850 元。',
      'Lift advertising brought ¥24,000 and visitor parking ¥16,850: ¥40,850 in all.',
    ),
  });
  await publish(now - 7 * dayMs, {
    category: 'accounts',
    title: say('上季度公共收益（更正）', 'Shared income, last quarter (corrected)'),
    body: say(
      '访客停车收入应为 18,650 元，原公示误写为 16,850 元。合计 42,650 元，明细见附件。',
      'Visitor parking brought ¥18,650, not ¥16,850, so the total is ¥42,650. The statement is attached.',
    ),
    attachments: [statement],
    supersedesId: mistaken,
  });
  await publish(now - 20 * hourMs, {
    category: 'works',
    title: say('儿童乐园下周开工', 'Work on the playground starts next week'),
    body: say(
      '根据业主投票结果，中心花园北侧将改建为儿童乐园，工期约四周。\n\n施工时间为工作日 8:30–17:30，期间请绕行南侧步道。',
      'As the owners voted, the north side of the central garden becomes a playground. It will take about four weeks.\n\nWork runs on weekdays from 8:30 to 17:30. Please use the south path.',
    ),
    attachments: [picture],
  });
}
