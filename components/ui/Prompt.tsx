import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, hardShadow, radius, space, stroke } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useAvailableHeight, useCompact } from '@/hooks/useCompact';

import { Announced } from './Announced';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './OverlayHost';
import { Row } from './Row';
import { ScrollWithArrow } from './ScrollWithArrow';
import { Txt } from './Txt';

interface PromptProps {
  title: string;
  body?: string;
  /** In order; an action is an outline button unless it says otherwise. */
  actions: ButtonProps[];
  onDismiss(): void;
  children?: ReactNode;
}

/** A question over the screen, shown while it is mounted. */
export function Prompt({ title, body, actions, onDismiss, children }: PromptProps): ReactNode {
  const t = useWords();
  const compact = useCompact();
  const { top, bottom } = useSafeAreaInsets();
  // In dp, and inside the dialog: on iOS Paper measures a percentage against the dialog itself, and cuts off its end.
  const maxHeight = useAvailableHeight() - top - bottom - 2 * (compact ? space.sm : space.lg);
  return (
    <Overlay>
      {/* Not Paper's Dialog, whose backdrop is always named in English. */}
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeQuestion')}
        contentContainerStyle={styles.dialog}
      >
        <View role="dialog" aria-modal aria-label={title} style={{ maxHeight }}>
          <ScrollWithArrow contentContainerStyle={[styles.content, compact && styles.tightContent]}>
            <Announced message={title} role={undefined}>
              <Txt variant="heading">{title}</Txt>
            </Announced>
            {body ? <Txt>{body}</Txt> : null}
            {children}
          </ScrollWithArrow>
          {actions.length > 0 ? (
            <Row wrap style={[styles.actions, compact && styles.tightActions]}>
              {actions.map((action) => (
                <Button key={action.label} variant="outline" style={styles.action} {...action} />
              ))}
            </Row>
          ) : null}
        </View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: space.md,
    backgroundColor: colors.ground,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
    borderRadius: radius.card,
    boxShadow: hardShadow,
  },
  content: { gap: space.sm, padding: space.md, paddingBottom: space.sm },
  actions: { rowGap: space.sm + space.xs, padding: space.md, paddingTop: space.sm },
  tightContent: { gap: space.xs, padding: space.sm, paddingBottom: space.xs },
  tightActions: { padding: space.sm, paddingTop: space.xs },
  action: { flexGrow: 1 },
});
