import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { Row } from '../shared/Layout';
import { UsageTag } from './UsageTag';

/** What fits in large type on a small phone. A coach's name may be far longer. */
const LARGE_TITLE_CHARACTERS = 8;

/** Children are the tab's own icon buttons. */
export const TabHeader = memo(function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLong = title.length > LARGE_TITLE_CHARACTERS;
  return (
    <Row style={styles.header}>
      <AppText
        variant={isLong ? 'heading' : 'tabHeading'}
        level={1}
        numberOfLines={isLong ? 2 : 1}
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
});

const styles = StyleSheet.create({
  header: { minHeight: sizes.header + spacing.xs, gap: 0, paddingLeft: spacing.l, paddingRight: 6 },
  title: { flex: 1, minWidth: 0 },
});
