import type { FormText } from '@/lib/domain/form/formText';
import { toWire, type Patient } from '@/lib/domain/people/patient';
import { DRAFT_STATE } from '@/lib/domain/queue/uploadState';
import { MINUTE, timestamp } from '@/lib/domain/time/moments';
import type { WirePatient } from '@/lib/domain/wire/patient';

import { formText } from './device';
import { storedPatient } from './patients';
import { seededRandom, type Random } from './random';

interface Community {
  /** Commonest first. */
  given: string;
  family: string;
  /** Rare names are made of these. */
  syllables: string;
}

const COMMUNITIES = {
  latin: {
    given: 'Mary Joseph Amina John Grace Mohammed Fatuma Peter Esther Ali Sarah Moses Ọláyẹ́mí José Hương Jean-Paul',
    family: "Okello Abdi Mwangi Hassan Banda Otieno Nakato Ng'etich Adébáyọ̀ Nguyễn García Phiri Kamau Diallo -",
    syllables: 'ba ki lo mu na we ta zi ro che nde gwa si fe ja pu ye ha mbi tso',
  },
  devanagari: {
    given: 'सुनीता राम सीता अनिल गीता राजेश',
    family: 'शर्मा थापा यादव गुरुङ कुमार',
    syllables: 'क मा रि ती सु ने ल पा वि दे ज भो',
  },
  arabic: {
    given: 'محمد فاطمة أحمد عائشة علي مريم',
    family: 'حسن إبراهيم عثمان آدم',
    syllables: 'سا لم را بي نو ها دي قا طه زي',
  },
  ethiopic: { given: 'ሰላም አበበ ትዕግስት', family: 'ከበደ ተስፋዬ ኃይሌ', syllables: 'መ ሳ ዲ ቱ ገ ሮ ወ ን በ ሊ' },
  han: { given: '明 伟 芳', family: '李 王 张 刘', syllables: '华 军 丽 强 敏 静 杰 涛' },
} satisfies Record<string, Community>;

const NOTES = ['Cough for three days, no fever.', 'Came with her sister.\nReturn in two weeks.', 'बुखार और सिरदर्द'];
const FIRST_ENTRY = Date.UTC(2026, 0, 1);

export const STAFF = ['main-user', 'second-user', 'visiting-user'] as const;

function nameFrom(random: Random, common: string, syllables: string): string {
  const names = common.split(' ');
  // Squaring leans the choice towards the start of the list.
  if (random.chance(0.6)) return names[Math.floor(random.next() ** 2 * names.length)] ?? '';
  const made = Array.from({ length: random.between(2, 4) }, () => random.pick(syllables.split(' '))).join('');
  return made.charAt(0).toUpperCase() + made.slice(1);
}

/** An invented patient as staff would type them, in the demo's codes. */
export function inventForm(random: Random): FormText {
  const community = COMMUNITIES[random.weighted({ latin: 70, devanagari: 12, arabic: 10, ethiopic: 5, han: 3 })];
  const number = (min: number, max: number): string => String(random.between(min, max));
  const sometimes = (share: number, text: string): string => (random.chance(share) ? text : '');
  // Where births go unrecorded, many papers say 1 January.
  const day = random.chance(0.15)
    ? { birthDay: '1', birthMonth: '1' }
    : { birthDay: number(1, 28), birthMonth: number(1, 12) };
  const idDocNumber = sometimes(0.5, `CM${random.digits(8)}`);
  return formText({
    givenName: nameFrom(random, community.given, community.syllables),
    familyName: nameFrom(random, community.family, community.syllables),
    sexCode: random.pick(['F', 'M']),
    ...(random.chance(0.7) ? { ...day, birthYear: number(1945, 2025) } : { estimatedAgeYears: number(0, 90) }),
    phone: sometimes(0.7, `${random.pick(['07', '+2567'])}${random.digits(8)}`),
    villageCode: `V${number(1, 40)}`,
    idDocTypeCode: idDocNumber && 'NID',
    idDocNumber,
    programCode: sometimes(0.6, random.pick(['GENERAL', 'MCH'])),
    payerCode: sometimes(0.6, 'FREE'),
    notes: sometimes(0.3, random.pick(NOTES)),
    weightKg: sometimes(0.8, number(40, 95)),
    heightCm: sometimes(0.6, number(145, 190)),
    systolic: number(100, 170),
    diastolic: number(55, 99),
    pulseBpm: number(55, 120),
  });
}

/** The same seed gives the same patients. `mainUser` registers most of them. */
function patientSource(seed: number, mainUser: string = STAFF[0]): () => Patient {
  const random = seededRandom(seed);
  let count = 0;
  return () => {
    count += 1;
    const text = inventForm(random);
    const at = timestamp(FIRST_ENTRY + count * MINUTE);
    const status = random.weighted({ uploaded: 88, pending: 7, failed: 3, draft: 2 });
    const record = storedPatient(text, {
      localId: random.uuid(),
      siteId: random.weighted({ S1: 70, S2: 20, S3: 10 }),
      createdBy: random.weighted({ [mainUser]: 70, [STAFF[1]]: 28, [STAFF[2]]: 2 }),
      createdAt: at,
      updatedAt: at,
      draftText: status === 'draft' ? text : null,
      upload: { ...DRAFT_STATE, status, retryAt: status === 'failed' ? FIRST_ENTRY : null },
    });
    return { ...record, vitals: { ...record.vitals, takenAt: at } };
  };
}

export function wireSource(seed: number): () => WirePatient {
  const next = patientSource(seed);
  return () => toWire(next());
}

export function inventPatients(count: number, mainUser?: string): Patient[] {
  return Array.from({ length: count }, patientSource(1, mainUser));
}

export function inventPlaceName(random: Random): string {
  return `${nameFrom(random, 'Upper Lower New Old', COMMUNITIES.latin.syllables)} ${nameFrom(random, 'Hill Ford Market', COMMUNITIES.latin.syllables)}`;
}
