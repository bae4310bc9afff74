import type { Language } from '@/data/languages';

import type { MasterItem, Site } from '../wire/master';

/** The plain label stands in for a missing one. */
export function itemIn(language: Language, item: MasterItem): MasterItem {
  return { ...item, label: item.labels?.[language] || item.label };
}

export function siteIn(language: Language, site: Site): Site {
  return { ...site, name: site.labels?.[language] || site.name };
}
