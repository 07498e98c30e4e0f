import type { Category } from '../../domain/shop';
import type { shopPictures } from './shopPictures';

export type Good = keyof typeof shopPictures;

type Wording = [zh: string, en: string];
type Listing = [
  good: Good,
  category: Category,
  priceFen: number,
  stock: number,
  name: Wording,
  about: Wording,
];

export const groceries: Listing[] = [
  [
    'apples',
    'fresh',
    1990,
    60,
    ['烟台红富士苹果 1.5kg', 'Fuji apples, 1.5kg'],
    [
      '脆甜多汁，一份约 6 个。上午下单，当天送到家门口。',
      'Crisp and sweet, about six to a bag. Order by noon and they reach your door today.',
    ],
  ],
  [
    'greens',
    'fresh',
    480,
    30,
    ['本地小青菜 500g', 'Baby bok choy, 500g'],
    [
      '每天清晨从近郊菜园采摘，清炒、煮面都合适。',
      'Picked each morning just outside town. Good stir-fried or in noodles.',
    ],
  ],
  [
    'milk',
    'drinks',
    1580,
    40,
    ['鲜牛奶 950ml', 'Fresh milk, 950ml'],
    ['巴氏杀菌，冷藏可存放 5 天。', 'Pasteurised whole milk. Keeps five days in the fridge.'],
  ],
  [
    'oranges',
    'fresh',
    2680,
    45,
    ['赣南脐橙 2kg', 'Navel oranges, 2kg'],
    ['皮薄无籽，鲜吃榨汁都好。', 'Thin-skinned and seedless, for eating or juicing.'],
  ],
  [
    'eggs',
    'fresh',
    2200,
    36,
    ['散养土鸡蛋 15 枚', 'Free-range eggs, 15'],
    ['三天内的新鲜蛋，破损包换。', 'Laid within three days. We replace any that arrive cracked.'],
  ],
  [
    'tea',
    'drinks',
    8800,
    4,
    ['龙井绿茶 100g', 'Longjing green tea, 100g'],
    ['豆香明显，建议用 85℃ 的水冲泡。', 'Nutty and mellow. Brew at 85 °C.'],
  ],
  [
    'rice',
    'pantry',
    5990,
    25,
    ['五常大米 5kg', 'Wuchang rice, 5kg'],
    ['当季新米，免费送上楼。', 'This season’s harvest, carried upstairs for free.'],
  ],
  [
    'laundry',
    'living',
    3290,
    18,
    ['薰衣草洗衣液 2L', 'Lavender laundry liquid, 2L'],
    ['低泡易漂，机洗手洗均可。', 'Rinses out easily, by machine or by hand.'],
  ],
  [
    'honey',
    'pantry',
    4500,
    0,
    ['洋槐蜂蜜 500g', 'Acacia honey, 500g'],
    ['清甜不腻，下周补货。', 'Light and floral. More comes next week.'],
  ],
];

export const bakes: Listing[] = [
  [
    'cake',
    'snacks',
    12_800,
    8,
    ['草莓奶油蛋糕 6 寸', 'Strawberry cream cake'],
    ['动物奶油，当天现做，适合 4–6 人。', 'Made on the day with fresh cream. Serves four to six.'],
  ],
  [
    'bread',
    'snacks',
    1800,
    20,
    ['全麦欧包', 'Wholemeal sourdough'],
    ['天然酵母慢发酵，每天 7 点出炉。', 'Slowly risen, and out of the oven at seven each morning.'],
  ],
  [
    'mooncake',
    'snacks',
    3600,
    24,
    ['蛋黄莲蓉月饼 4 个', 'Lotus mooncakes, 4'],
    ['整颗咸蛋黄，少糖配方。', 'A whole salted yolk in each, and less sugar.'],
  ],
];
