import type { Language } from '../../domain/fields';
import type { Address } from '../../domain/households';
import { demoPhone, vacantFlat, type DemoRole } from './people';

const names = {
  zh: ['张伟', '刘芳', '黄建国', '徐静', '孙丽华', '马骏', '朱晓燕'],
  en: ['Zhang Wei', 'Liu Fang', 'Huang Jianguo', 'Xu Jing', 'Sun Lihua', 'Ma Jun', 'Zhu Xiaoyan'],
};

const knownOwners: Record<string, { role: DemoRole } & Record<Language, string>> = {
  '3 1202': { role: 'resident', zh: '林晓', en: 'Lin Xiao' },
  '3 801': { role: 'neighbour', zh: '陈国强', en: 'Chen Guoqiang' },
  '3 101': { role: 'elder', zh: '王秀英', en: 'Wang Xiuying' },
};

export function ownerOf({ building, unit }: Address, language: Language) {
  const known = knownOwners[`${building} ${unit}`];
  if (known) return { name: known[language], phone: demoPhone(language, known.role) };
  const number = building + unit.padStart(4, '0');
  return {
    name: names[language][Number(number) % names[language].length] ?? '',
    phone: `+8613800${language === 'zh' ? 1 : 2}${number}`,
  };
}

/** The office's list of a demo estate, as it crosses the callable. */
export function demoRoster(addresses: Address[], language: Language) {
  const rows = addresses.map((address) => {
    const { building, unit } = address;
    const vacant = building === vacantFlat.building && unit === vacantFlat.unit;
    const owner = vacant ? [] : Object.values(ownerOf(address, language));
    return [building, unit, unit.endsWith('1') ? '89.50' : '80.10', ...owner].join();
  });
  return Buffer.from(['building,unit,area,owner,phone', ...rows].join('\n')).toString('base64');
}
