import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { SearchableList } from '@/components/ui/SearchableList';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/contexts/LanguageContext';
import { useOptions } from '@/hooks/listQueries';
import { FIELD, LIST_OF_FIELD, type CodedField } from '@/lib/domain/form/fields';

interface OptionSheetProps {
  name: CodedField;
  chosen: string;
  onChoose(code: string): void;
  /** Offered for a village that isn't listed. */
  onPutInNotes?(typed: string): void;
}

function OptionList({ name, chosen, onChoose, onPutInNotes }: OptionSheetProps): ReactNode {
  const t = useWords();
  const [search, setSearch] = useState('');
  const options = useOptions(LIST_OF_FIELD[name], search);
  const clearing = !FIELD[name].required && chosen && !search ? [{ key: '', label: t('pickList.none') }] : [];
  const entries = [
    ...clearing,
    ...(options?.items ?? []).map(({ code, label, region }) => ({ key: code, label, region })),
  ];
  return (
    <SearchableList
      label={t(`fields.${name}`)}
      search={search}
      onSearch={setSearch}
      found={options && { entries, more: options.more }}
      chosen={chosen}
      onChoose={onChoose}
      long
      notListed={
        onPutInNotes && (
          <>
            <Txt variant="small">{t('pickList.villageNotListed')}</Txt>
            <Button variant="outline" label={t('pickList.putInNotes')} onPress={() => onPutInNotes(search.trim())} />
          </>
        )
      }
    />
  );
}

/** The whole of a list that is too long for chips. */
export function OptionSheet({ onClose, ...list }: OptionSheetProps & { onClose(): void }): ReactNode {
  const t = useWords();
  return (
    <Sheet title={t(`fields.${list.name}`)} tall onClose={onClose}>
      <OptionList {...list} />
    </Sheet>
  );
}
