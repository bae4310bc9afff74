/**
 * What staff type where they have no name to type, by language. Every language applies on every device, since staff mix
 * them. Commas part the entries, and case and accents don't matter. Leave out a word that is also somebody's name.
 * An AI model compiled these, and no speaker has checked them.
 */
export const PLACEHOLDER_NAMES = {
  en: {
    unknown: `unknown, unkown, unknow, uknown, unk, not known, unidentified, unnamed, no name, noname, anonymous,
      not given, none, n a, x, xx, xxx, john doe, jane doe, fnu, lnu`,
    baby: 'baby, infant, newborn, new born, neonate, child, twin, son of, daughter of, b o',
    filler: 'of, the, male, female, man, woman, lady, boy, girl, adult, child, patient, person, name, mr, mrs',
  },
  fr: {
    unknown: `inconnu, inconnue, sans nom, sans prénom, pas de nom, anonyme, non identifié, non identifiée, néant,
      non connu`,
    baby: 'bébé, bb, nouveau né, nouveau née, nourrisson, enfant, jumeau, jumelle, fils de, fille de',
    filler: 'de, homme, femme, garçon, fille, enfant, patient, patiente, personne, nom, prénom, monsieur, madame',
  },
  es: {
    unknown: `desconocido, desconocida, sin nombre, sin apellido, sin identificar, no identificado, no identificada,
      anónimo, anónima, se ignora, ninguno, nn, n n, fulano de tal, fulana de tal, fulano, fulana`,
    baby: 'bebé, recién nacido, recién nacida, rn, neonato, gemelo, gemela, hijo de, hija de, niño de, niña de',
    filler: 'de, hombre, mujer, varón, masculino, femenino, femenina, paciente, persona, nombre, señor, señora',
  },
  sw: {
    unknown: 'hajulikani, haijulikani, halijulikani, asiyejulikana, hajatambuliwa, bila jina, hana jina, hakuna jina',
    baby: 'mtoto, mchanga, kichanga, pacha, mwana wa',
    filler: 'wa, kiume, kike, mwanaume, mwanamume, mwanamke, mvulana, msichana, mtoto, mgonjwa, mtu, jina',
  },
  bn: {
    unknown: `অজ্ঞাত, অজ্ঞাতনামা, অজ্ঞাতপরিচয়, অজানা, অপরিচিত, নামহীন, বেনামী, নাম নেই, নাম নাই, জানা নেই, oggat, oggato,
      ogyat, agyat, nam nei, nam nai`,
    baby: 'শিশু, বাচ্চা, নবজাতক, বেবি, বেবী, যমজ, shishu, baccha, bachcha, nobojatok',
    filler: 'অফ, এর, পুরুষ, মহিলা, নারী, ছেলে, মেয়ে, শিশু, রোগী, ব্যক্তি, নাম, পরিচয়, purush, mohila, rogi',
  },
} satisfies Record<string, Placeholders>;

export interface Placeholders {
  /** Says that the name isn't known. */
  unknown: string;
  /** Stands for a child who has no name yet. Some adults bear these as names. */
  baby: string;
  /** Says nothing beside one of the others, as in "Unknown male" and "Baby of", but may be a name by itself. */
  filler: string;
}
