import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '../../hooks/useBrowserBack';
import { radius, sizes, spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Row } from './Layout';

interface Props {
  title: string;
  onClose: () => void;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, isFlush, scrollRef, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useBrowserBack(onClose);
  const margins = { marginTop: top + sizes.header, marginBottom: Math.max(bottom, spacing.s) };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
        <Entrance style={[styles.sheet, margins]}>
          <Row spreads style={styles.header}>
            <AppText variant="title" level={1}>
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} color="secondary" onPress={onClose} />
          </Row>
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={isFlush ? styles.flushBody : styles.body}
          >
            {children}
          </ScrollView>
        </Entrance>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.s,
    backgroundColor: colors.scrim,
  },
  outside: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column - 2 * spacing.s,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  header: { padding: spacing.s, paddingLeft: spacing.l },
  body: { gap: spacing.m, padding: spacing.l, paddingTop: 0 },
  flushBody: { paddingBottom: spacing.s },
}));
