import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { SearchableList } from '@/components/ui/SearchableList';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { fieldLabels, pickList } from '@/constants/strings/form';
import { useOptions } from '@/hooks/listQueries';
import { FIELD, LIST_OF_FIELD, type CodedField } from '@/lib/domain/form/fields';

interface OptionSheetProps {
  name: CodedField;
  long: boolean;
  chosen: string;
  onChoose(code: string): void;
  /** Offered for a village that isn't listed. */
  onPutInNotes?(typed: string): void;
}

function OptionList({ name, long, chosen, onChoose, onPutInNotes }: OptionSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const options = useOptions(LIST_OF_FIELD[name], search);
  const clearing = !FIELD[name].required && chosen && !search ? [{ key: '', label: pickList.none }] : [];
  const entries = [
    ...clearing,
    ...(options?.items ?? []).map(({ code, label, region }) => ({ key: code, label, region })),
  ];
  return (
    <SearchableList
      label={fieldLabels[name]}
      search={search}
      onSearch={setSearch}
      found={options && { entries, more: options.more }}
      chosen={chosen}
      onChoose={onChoose}
      long={long}
      notListed={
        onPutInNotes && (
          <>
            <Txt variant="small">{pickList.villageNotListed}</Txt>
            <Button variant="outline" label={pickList.putInNotes} onPress={() => onPutInNotes(search.trim())} />
          </>
        )
      }
    />
  );
}

/** The whole of a master list. */
export function OptionSheet({ onClose, ...list }: OptionSheetProps & { onClose(): void }): ReactNode {
  return (
    <Sheet title={fieldLabels[list.name]} tall={list.long} onClose={onClose}>
      <OptionList {...list} />
    </Sheet>
  );
}
