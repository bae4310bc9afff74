import { useState, type ReactNode } from 'react';

import { SearchableList } from '@/components/ui/SearchableList';
import { useWords } from '@/contexts/LanguageContext';
import { useSiteOptions } from '@/hooks/listQueries';

/** The open sites, for Site Picker and for the form. */
export function SiteList({
  chosen,
  onChoose,
}: {
  chosen: string | undefined;
  onChoose(siteId: string): void;
}): ReactNode {
  const t = useWords();
  const [search, setSearch] = useState('');
  const options = useSiteOptions(search);
  const entries = options?.items.map(({ id, name, region }) => ({ key: id, label: name, region })) ?? [];
  return (
    <SearchableList
      label={t('sitePicker.sites')}
      search={search}
      onSearch={setSearch}
      found={options && { entries, more: options.more }}
      chosen={chosen}
      onChoose={onChoose}
    />
  );
}
