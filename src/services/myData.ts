import { strToU8, zipSync, type Zippable } from 'fflate';
import { dayOf } from '../../domain/dates';
import { saveFile } from '../utils/localFiles';
import { call } from './call';
import { downloadBytes } from './files';

/** One zip file: all records as JSON, and the files themselves, whose links die with the account. */
export async function downloadMyData() {
  const data = await call('accounts', 'exportData', {});
  const archive: Zippable = { 'data.json': strToU8(JSON.stringify(data, null, 2)) };
  for (const { id, kind } of data.files) {
    const bytes = await downloadBytes(id);
    archive[`files/${id}.${kind === 'pdf' ? 'pdf' : 'jpg'}`] = [bytes, { level: 0 }];
  }
  await saveFile(`tongyuan-${dayOf(data.exportedAt)}.zip`, zipSync(archive), 'application/zip');
}
