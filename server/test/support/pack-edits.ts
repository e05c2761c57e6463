import Papa from 'papaparse';

// Edits for `writePack`, and for the browser tests' `editPack`.

type Edit = (text: string) => string;

const withRows =
  (...rows: string[]): Edit =>
  text =>
    [text.split('\n')[0], ...rows].join('\n');

/** Edits that leave the sample's tariff on three stations: 甲 –3 km– 乙 –3 km of partner track– 丙. */
export const SHORT_LINE: Record<string, Edit> = {
  'stations.csv': withRows(
    'a,甲,こう,A,,main,kagawa,34,134,true',
    'b,乙,おつ,B,,main,kagawa,34,134,true',
    'c,丙,へい,C,,partner,kochi,34,134,true',
  ),
  'lines.csv': withRows(
    'own,本線,,main,main',
    'other,連絡線,,partner,gomen-nahari',
  ),
  'line_stops.csv': withRows(
    'own,a,0,,stop',
    'own,b,3,,stop',
    'other,b,0,,',
    'other,c,3,,',
  ),
  'discount_tickets.csv': withRows(),
};

const DISCOUNT_COLUMNS =
  'id,name,name_en,area,days,express,traveller,min_age,max_age,origin_id,dest_id,adult_yen,child_yen,sale_from,sale_to,buy_days_ahead,travel_from,travel_to,days_of_use,blackout,partner_yen'.split(
    ',',
  );

/** A discount table of one-day passes for the whole network, but for the cells given. */
export const discountsWith =
  (...products: Record<string, string | number>[]): Edit =>
  () =>
    Papa.unparse(
      products.map((cells, place) => ({
        id: `p${place}`,
        name: `きっぷ${place}`,
        area: 'all',
        days: 1,
        express: 'false',
        traveller: 'general',
        adult_yen: 2000,
        child_yen: 1000,
        ...cells,
      })),
      { columns: DISCOUNT_COLUMNS },
    );

export const pairFares =
  (...rows: string[]): Edit =>
  () =>
    ['origin_id,dest_id,kind,adult_yen,partner_yen', ...rows].join('\n');

export const settingsWith =
  (changes: object): Edit =>
  text =>
    JSON.stringify({ ...JSON.parse(text), ...changes }, null, 2);
