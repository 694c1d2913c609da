import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { Row } from '../shared/Layout';

/** The header of a pushed screen. Its child is one icon button. */
export function StackHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-left" size={26} label={t('common.back')} onPress={navigation.goBack} />
      <AppText variant="title" level={1} isCentred numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  action: { minWidth: sizes.touch },
});
