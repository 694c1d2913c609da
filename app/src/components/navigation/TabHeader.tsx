import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { Row } from '../shared/Layout';
import { UsageTag } from './UsageTag';

/** Children are the tab's own icon buttons. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <AppText
        variant="tabHeading"
        level={1}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <UsageTag />
      {children}
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header + spacing.xs, gap: 0, paddingLeft: spacing.l, paddingRight: 6 },
  title: { flex: 1 },
});
