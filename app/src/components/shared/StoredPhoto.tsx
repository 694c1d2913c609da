import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStoredPhoto } from '../../hooks/useStoredPhoto';
import { radius, themedStyles, useColors } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props {
  /** As the server gives it: `/photos/ID`. */
  path: string;
  label: string;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
  /** Makes the loaded photo a button. */
  onPress?: () => void;
}

/** One of the user's photos from the server. */
export function StoredPhoto({ path, label, style, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { data: uri, isFetching, isPaused, refetch } = useStoredPhoto(path);

  function content(): ReactNode {
    if (uri) {
      const image = <Image accessibilityLabel={label} source={{ uri }} style={StyleSheet.absoluteFill} />;
      if (!onPress) return image;
      return (
        <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
          {image}
        </Touchable>
      );
    }
    if (isFetching) return <ActivityIndicator aria-label={t('common.loading')} color={colors.secondary} />;
    if (isPaused) return <Icon name="wifi-off" color="secondary" />;
    return (
      <IconButton icon="refresh-cw" color="secondary" label={t('pictures.loadFailed')} onPress={refetch} />
    );
  }
  return <View style={[styles.frame, style]}>{content()}</View>;
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inset,
    backgroundColor: colors.muted,
  },
}));
