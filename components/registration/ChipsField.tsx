import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { labelWithOptional } from '@/constants/words/fields';
import { problemMessage } from '@/constants/words/problems';
import { useWords } from '@/contexts/LanguageContext';
import { useMasterItem } from '@/hooks/listQueries';
import { useChips } from '@/hooks/useChips';
import { FIELD, LIST_OF_FIELD, type CodedField } from '@/lib/domain/form/fields';
import { unlistedVillageIn, withUnlistedVillage } from '@/lib/domain/form/unlistedVillage';

import { useFormValue, useFormWiring } from './FormContext';
import { FormLine } from './FormLine';
import { OptionSheet } from './OptionSheet';
import { UnlistedVillage } from './UnlistedVillage';

/** A choice from a master list: one tap for a short list or a recent entry, and a button for the rest of a long one. */
export function ChipsField({ name }: { name: CodedField }): ReactNode {
  const t = useWords();
  const { editor } = useFormWiring();
  const value = useFormValue(({ text }) => text[name]);
  const hasError = useFormValue(({ shown }) => shown[name] !== undefined);
  const [open, setOpen] = useState(false);
  const list = LIST_OF_FIELD[name];
  const hasUnlistedVillage = useFormValue(({ text }) => list === 'village' && Boolean(unlistedVillageIn(text.notes)));
  const offered = useChips(list);
  const { whole = true, items = [] } = offered ?? {};
  const item = useMasterItem(list, value);
  const label = labelWithOptional(t, name);
  const { required } = FIELD[name];
  const isEmpty = offered !== undefined && whole && items.length === 0;
  const isObvious = name === 'sexCode' && whole && !isEmpty;
  if (isEmpty && !required && !value && !hasUnlistedVillage) return null;

  function choose(code: string): void {
    editor.type({ [name]: code });
    setOpen(false);
  }

  function putInNotes(village: string): void {
    editor.type({ notes: withUnlistedVillage(editor.view().text.notes, village) });
    choose('');
  }

  const retired = item?.active === false && !hasError ? problemMessage(t, name, { code: 'retired' }) : undefined;
  const chosenWithoutChip =
    value && item !== undefined && !items.some(({ code }) => code === value) ? (
      <Choice
        label={item?.label ?? value}
        note={item?.region}
        chosen
        onChoose={() => setOpen(!whole)}
        style={styles.chosen}
      />
    ) : null;
  const alone = items.length === 0 && !chosenWithoutChip;
  const chips = items.map(({ code, label: text, region }) => (
    <Choice
      key={code}
      variant="chip"
      label={text}
      note={items.some((other) => other.label === text && other.code !== code) ? region || code : undefined}
      chosen={code === value}
      // A second tap takes back a choice that isn't needed.
      onChoose={() => choose(code === value && !required ? '' : code)}
      style={whole ? screenStyles.grow : styles.recentChip}
    />
  ));
  // A value that the list no longer offers has no chip by which to take it back.
  const none =
    whole && chosenWithoutChip && !required ? (
      <Choice
        variant="chip"
        label={t('pickList.none')}
        chosen={false}
        onChoose={() => choose('')}
        style={screenStyles.grow}
      />
    ) : null;
  const more = whole ? null : (
    <Button
      variant="outline"
      icon="search"
      iconOnly={!alone}
      label={t('pickList.choose')}
      accessibleName={label}
      onPress={() => setOpen(true)}
      style={[styles.more, alone && screenStyles.grow]}
    />
  );

  return (
    <FormLine places={[name]} label={isObvious ? undefined : label} after={<FieldError message={retired} />}>
      <View role="radiogroup" aria-label={t(`fields.${name}`)} style={[styles.lines, isObvious && styles.unlabelled]}>
        <Row wrap={whole} style={[styles.chips, !isEmpty && styles.roomForChips]}>
          {chips}
          {items.length === 0 ? chosenWithoutChip : null}
          {none}
          {more}
          {isEmpty && required ? <Txt>{t('pickList.empty')}</Txt> : null}
        </Row>
        {items.length > 0 ? chosenWithoutChip : null}
      </View>
      {list === 'village' ? <UnlistedVillage /> : null}
      {open ? (
        <OptionSheet
          name={name}
          chosen={value}
          onChoose={choose}
          onPutInNotes={list === 'village' ? putInNotes : undefined}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </FormLine>
  );
}

const GAP = space.xs + stroke.thin;

const styles = StyleSheet.create({
  lines: { gap: GAP },
  unlabelled: { paddingTop: space.xs },
  chips: { alignItems: 'stretch', columnGap: GAP, rowGap: GAP },
  roomForChips: { minHeight: TOUCH_TARGET },
  // A fixed share of the line, so that a new neighbour doesn't move it.
  recentChip: { flexBasis: '25%', paddingHorizontal: 0 },
  chosen: { flexGrow: 1, flexShrink: 1 },
  more: { marginLeft: 'auto', borderWidth: stroke.thin },
});
