import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { STEPS, type Step } from '@/data/fields';
import { stepsWith } from '@/lib/domain/form/readForm';

import { useFormValue } from './FormContext';

interface StepTabsProps {
  current: Step;
  onChoose(step: Step): void;
}

export function StepTabs({ current, onChoose }: StepTabsProps): ReactNode {
  const t = useWords();
  const faultySteps = useFormValue(({ shown }) => stepsWith(shown).join());
  return (
    <View role="tablist" style={styles.tabs}>
      {STEPS.map((step) => {
        const name = t(`steps.${step}`);
        const faulty = faultySteps.includes(step);
        const color = step === current ? colors.textOnFill : faulty ? colors.error : colors.primary;
        return (
          <Pressable
            key={step}
            role="tab"
            aria-selected={step === current}
            aria-label={faulty ? t('form.stepHasErrors', { step: name }) : name}
            onPress={() => onChoose(step)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed, step === current && styles.current]}
          >
            {faulty ? <Icon name="error" size={16} color={color} /> : null}
            <Txt variant="caps" style={{ color }}>
              {name}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.surface,
    borderBottomWidth: stroke.thick,
    borderColor: colors.primary,
  },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.blueTint },
  current: { backgroundColor: colors.primary },
});
