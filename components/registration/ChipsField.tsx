import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { labelWithOptional } from '@/constants/words/fields';
import { problemMessage } from '@/constants/words/problems';
import { useWords } from '@/contexts/LanguageContext';
import { useMasterItem } from '@/hooks/listQueries';
import { useChips } from '@/hooks/useChips';
import { FIELD, LIST_OF_FIELD, type CodedField } from '@/lib/domain/form/fields';
import { withUnlistedVillage } from '@/lib/domain/form/unlistedVillage';

import { useFormValue, useFormWiring } from './FormContext';
import { FormLine } from './FormLine';
import { OptionSheet } from './OptionSheet';
import { UnlistedVillage } from './UnlistedVillage';

/** A choice from a master list: one tap for a short list or a recent entry, and a button for the whole list. */
export function ChipsField({ name }: { name: CodedField }): ReactNode {
  const t = useWords();
  const { editor } = useFormWiring();
  const value = useFormValue(({ text }) => text[name]);
  const hasError = useFormValue(({ shown }) => shown[name] !== undefined);
  const [open, setOpen] = useState(false);
  const list = LIST_OF_FIELD[name];
  const { whole = true, items = [] } = useChips(list) ?? {};
  const item = useMasterItem(list, value);
  const label = labelWithOptional(t, name);
  const isObvious = name === 'sexCode' && whole;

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
        onChoose={() => setOpen(true)}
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
      onChoose={() => choose(code === value && !FIELD[name].required ? '' : code)}
      style={whole ? screenStyles.grow : styles.recentChip}
    />
  ));
  const more = isObvious ? null : (
    <Button
      variant="outline"
      icon={whole ? 'more-horiz' : 'search'}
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
        <Row wrap={whole} style={styles.chips}>
          {whole && more ? chips.slice(0, -1) : chips}
          {items.length === 0 ? chosenWithoutChip : null}
          {whole && more ? (
            // The button takes the last chip with it, rather than stand alone on a line.
            <Row style={[styles.chips, screenStyles.grow]}>
              {chips.at(-1)}
              {more}
            </Row>
          ) : (
            more
          )}
        </Row>
        {items.length > 0 ? chosenWithoutChip : null}
      </View>
      {list === 'village' ? <UnlistedVillage /> : null}
      {open ? (
        <OptionSheet
          name={name}
          long={!whole}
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
  chips: { alignItems: 'stretch', columnGap: GAP, rowGap: GAP, minHeight: TOUCH_TARGET },
  // A fixed share of the line, so that a new neighbour doesn't move it.
  recentChip: { flexBasis: '25%', paddingHorizontal: 0 },
  chosen: { flexGrow: 1, flexShrink: 1 },
  more: { marginLeft: 'auto', borderWidth: stroke.thin },
});
