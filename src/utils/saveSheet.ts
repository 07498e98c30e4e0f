import { toUint8Array } from 'js-base64';
import { xlsxType } from '../../domain/sheets';
import { saveFile } from './localFiles';

/** Saves or shares a workbook that the server wrote. */
export const saveSheet = (name: string, base64: string) =>
  saveFile(`${name}.xlsx`, toUint8Array(base64), xlsxType);
