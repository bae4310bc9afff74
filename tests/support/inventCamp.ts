// A camp's registrations, with households, twins, namesakes and returns. The people and the rates are invented.
import type { CampRow } from './camp';
import { seededRandom, type Random } from './random';

export interface CampNames {
  /** Commonest first. */
  women: string[];
  men: string[];
  families: string[];
}

const list = (names: string): string[] => names.split(/\s+/);

/** Nearly one in five has the commonest given name, so some are true namesakes of one age. */
export const FEW_NAMES: CampNames = {
  women: list(`Mary Grace Fatuma Esther Amina Sarah Mercy Halima Agnes Joyce Zainab Florence Rose Aisha Beatrice Faith
    Margaret Khadija Harriet Naomi Rehema Judith Lucy Mwanaisha Dorcas Eunice Salma Winnie Peninah Zawadi Irene Lydia`),
  men: list(`John Mohamed Joseph Peter Ali David Hassan Samuel Moses Ibrahim James Yusuf Daniel Charles Omar Patrick
    Emmanuel Juma Francis Baraka Stephen Richard Hussein Geoffrey Isaac Rashid Vincent Kennedy Wycliffe Godfrey Musa`),
  families: list(`Okello Mwangi Abdi Otieno Kamau Banda Phiri Wanjala Ochieng Mutua Kiprop Njoroge Wafula Mugisha Farah
    Odhiambo Chebet Kariuki Tumusiime Barasa Warsame Lokiru Ssemanda Mwale Tembo Kilonzo Nyambura Onyango Mushi Massawe
    Kimaro Byaruhanga Opio Ekwueme Lemayian Gatluak Deng Nkurunziza Habimana Zulu Moyo Sibanda Chanda Mumba Kaggwa`),
};

/** The few names, and after them a long tail of made-up ones. */
export function manyNames(): CampNames {
  const random = seededRandom(1);
  const syllable = (): string =>
    random.pick(list('b ch d f g h j k l m mb n nd ny s t w y z')) + random.pick([...'aeiou']);
  const name = (): string => Array.from({ length: random.between(3, 4) }, syllable).join('');
  const withTail = (names: string[], length: number): string[] => [...names, ...Array.from({ length }, name)];
  const { women, men, families } = FEW_NAMES;
  return { women: withTail(women, 1000), men: withTail(men, 1000), families: withTail(families, 5000) };
}

interface Person {
  id: string;
  given: string[];
  sex: string;
  age: number;
  /** Null if the person doesn't know it. */
  dateOfBirth: string | null;
  idNumber: string;
  home: { family: string; phone: string; village: string };
}

const YEAR = 2026;
const BY_EAR = 'i>ee ee>i u>oo o>u a>e e>a e>i y>i c>k k>c s>z f>ph r>l l>r ll>l ss>s m>mm t>th h>'.split(' ');

/** The first of n names is drawn about once in the root of n. */
const skewed = (random: Random, names: string[]): string => names[Math.floor(random.next() ** 2 * names.length)] ?? '';

function household(random: Random, names: CampNames, nextId: () => string): Person[] {
  const phone = random.chance(0.6) ? `07${random.digits(8)}` : '';
  const home = { family: skewed(random, names.families), phone, village: `V${Math.floor(random.next() ** 2 * 30)}` };
  const twoDigits = (most: number): string => String(random.between(1, most)).padStart(2, '0');
  const people: Person[] = [];
  for (let left = random.between(1, 6); left > 0; left -= 1) {
    const sex = random.pick(['F', 'M']);
    const given = [0, 1].map(() => skewed(random, sex === 'F' ? names.women : names.men));
    if (people.some((relative) => relative.given.some((name) => given.includes(name)))) continue;
    const twin = random.chance(0.04) ? people.at(-1) : undefined;
    const age = twin?.age ?? (people.length < 2 ? random.between(18, 80) : random.between(0, 17));
    const known = random.chance(age < 18 ? 0.7 : 0.4) ? `${YEAR - age}-${twoDigits(12)}-${twoDigits(28)}` : null;
    const idNumber = age >= 18 && random.chance(0.5) ? `K${random.digits(8)}` : '';
    people.push({ id: nextId(), given, sex, age, dateOfBirth: twin ? twin.dateOfBirth : known, idNumber, home });
  }
  return people;
}

function asHeard(random: Random, name: string): string {
  const at = random.between(1, name.length - 1);
  const changes = BY_EAR.map((change) => change.split('>')).filter(([from = '']) => name.includes(from));
  const [from = '', to = ''] = random.pick(changes) ?? [];
  return {
    right: name,
    byEar: name.replace(from, to),
    dropped: name.slice(0, at) + name.slice(at + 1),
    swapped: name.slice(0, at) + name.charAt(at + 1) + name.charAt(at) + name.slice(at + 2),
  }[random.weighted({ right: 86, byEar: 11, dropped: 2, swapped: 1 })];
}

function registration(random: Random, { id, given, sex, age, dateOfBirth, idNumber, home }: Person): CampRow {
  const sometimes = (share: number, text: string, otherwise = ''): string => (random.chance(share) ? text : otherwise);
  const names = [given.slice(0, random.chance(0.12) ? 2 : 1), [home.family]].map((words) =>
    words.map((word) => asHeard(random, word)).join(' '),
  );
  const [givenName = '', familyName = ''] = random.chance(0.04) ? names.reverse() : names;
  const guess = Math.max(0, Math.round(age + (random.next() - random.next()) * (1 + age / 10)));
  const born = sometimes(0.85, dateOfBirth ?? sometimes(0.3, `${YEAR - guess}-01-01`));
  return {
    person: id,
    givenName,
    familyName,
    sex,
    dateOfBirth: born,
    estimatedAgeYears: born ? '' : String(guess),
    phone: sometimes(0.75, home.phone, sometimes(0.1, '0700000000')),
    village: sometimes(0.85, sometimes(0.96, home.village, `V${random.between(0, 29)}`)),
    idNumber: sometimes(0.7, idNumber, sometimes(0.05, random.pick(['N/A', '00000', 'none']))),
  };
}

export function inventCamp(seed: number, count: number, names: CampNames): CampRow[] {
  const random = seededRandom(seed);
  const people: Person[] = [];
  const rows: CampRow[] = [];
  let lastId = 0;
  while (rows.length < count) {
    const arriving = household(random, names, () => String((lastId += 1)));
    people.push(...arriving);
    if (random.chance(0.5)) arriving.push(random.pick(people));
    rows.push(...arriving.map((person) => registration(random, person)));
  }
  return rows.slice(0, count);
}
