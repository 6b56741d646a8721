import type { BrandTable } from '@/scripts/catalog/paint.types';

/**
 * The brands' announcements, as reported in the trade press and recorded in the GitHub repository
 * pcameron80/paintcolorhq (c40efce). A brand can have several picks in a year.
 */
export const COLORS_OF_YEAR: BrandTable<[year: number, code: string]> = [
  {
    brand: 'Sherwin-Williams',
    rows: [
      [2018, 'SW 6496'],
      [2019, 'SW 7701'],
      [2020, 'SW 6244'],
      [2021, 'SW 7048'],
      [2022, 'SW 9130'],
      [2023, 'SW 9081'],
      [2024, 'SW 6239'],
      [2025, 'SW 6089'],
      [2025, 'SW 9585'],
      [2025, 'SW 0073'],
      [2025, 'SW 9639'],
      [2025, 'SW 9605'],
      [2025, 'SW 9110'],
      [2025, 'SW 6390'],
      [2025, 'SW 9541'],
      [2025, 'SW 6282'],
      [2026, 'SW 6150'],
      [2027, 'SW 6421'],
    ],
  },
  {
    brand: 'Benjamin Moore',
    rows: [
      [2018, 'AF-290'],
      [2019, 'AF-690'],
      [2020, '2102-70'],
      [2021, '2136-40'],
      [2022, '1495'],
      [2023, '2008-30'],
      [2024, '825'],
      [2025, '2113-40'],
      [2026, 'AF-655'],
      [2027, 'HC-130'],
    ],
  },
  {
    brand: 'Behr',
    rows: [
      [2018, 'T18-15'],
      [2019, 'S470-5'],
      [2020, 'S340-4'],
      [2021, 'S210-4'],
      [2022, 'MQ3-21'],
      [2023, 'DC-003'],
      [2024, 'PPU18-01'],
      [2025, 'MQ1-15'],
      [2026, 'N430-6A'],
      [2027, 'T27-01'],
    ],
  },
  {
    brand: 'PPG',
    rows: [
      [2018, 'PPG1043-7'],
      [2019, 'PPG1145-7'],
      [2020, 'PPG1160-6'],
      [2021, 'PPG1079-4'],
      [2021, 'PPG1062-5'],
      [2021, 'PPG1147-3'],
      [2022, 'PPG1125-4'],
      [2023, 'PPG1148-6'],
      [2024, 'PPG1091-3'],
      [2025, 'PPG1046-7'],
      [2026, 'PPG1110-4'],
      [2026, 'PPG1060-7'],
      [2027, 'PPG10-16'],
    ],
  },
  {
    brand: 'Valspar',
    rows: [
      [2024, '8003-37D'],
      [2025, '8002-45G'],
      [2026, '8004-28F'],
      [2027, '8004-38E'],
    ],
  },
  {
    brand: 'Dunn-Edwards',
    rows: [
      [2018, 'DET544'],
      [2019, 'DET439'],
      [2020, 'DE5687'],
      [2021, 'DE5855'],
      [2022, 'DET682'],
      [2023, 'DE5096'],
      [2024, 'DET567'],
      [2025, 'DET687'],
      [2026, 'DE5657'],
      [2027, 'DEBN07'],
    ],
  },
  {
    brand: 'Dutch Boy',
    rows: [
      [2022, '424-4DB'],
      [2023, '404-4DB'],
      [2024, '422-7DB'],
      [2025, '429-5DB'],
      [2026, '313-2DB'],
      [2027, '311-7DB'],
    ],
  },
];
