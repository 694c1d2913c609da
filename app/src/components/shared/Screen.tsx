import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface Props {
  header?: ReactNode;
  /** Lists sit on the plain surface; chats and forms on grey. */
  isList?: boolean;
}

export function Screen({ header, isList, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.screen, isList && styles.list, { paddingTop: useSafeAreaInsets().top }]}>
      {header}
      {!isOnline && (
        <Row role="alert" style={styles.banner}>
          <Icon name="wifi-off" size={16} color="warning" />
          <AppText variant="strong" color="warning">
            {t('common.offline')}
          </AppText>
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  list: { backgroundColor: colors.surface },
  banner: {
    justifyContent: 'center',
    padding: 6,
    marginBottom: spacing.xs,
    backgroundColor: colors.warningTint,
  },
}));
