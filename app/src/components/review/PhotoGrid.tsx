import { LIMITS } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { radius, spacing, themedStyles } from '../../theme';
import { Avatar } from '../shared/Avatar';
import { Button } from '../shared/Button';
import { FieldGroup } from '../shared/FieldGroup';
import { Tag } from '../shared/Tag';
import { Touchable } from '../shared/Touchable';

export interface PickedPhotos {
  uris: string[];
  isAdding: boolean;
  add: () => void;
  remove: (index: number) => void;
}

export function PhotoGrid({ uris, isAdding, add, remove }: PickedPhotos): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FieldGroup label={t('review.photos')} hint={t('optimizer.photosText', { count: LIMITS.reviewPhotos })}>
      {uris.length > 0 && (
        <View style={styles.grid}>
          {uris.map((uri, index) => (
            <View key={index} style={styles.cell}>
              <Image
                source={{ uri }}
                accessibilityLabel={t('review.photo', { number: index + 1 })}
                style={styles.photo}
              />
              <View aria-hidden style={styles.number}>
                <Tag label={String(index + 1)} />
              </View>
              <Touchable
                aria-label={t('optimizer.removePhoto', { number: index + 1 })}
                onPress={() => remove(index)}
                style={styles.remove}
              >
                <Avatar size={28} icon="x" fill="accentFill" />
              </Touchable>
            </View>
          ))}
        </View>
      )}
      {uris.length < LIMITS.reviewPhotos && (
        <Button
          isSmall
          kind="tinted"
          icon="image"
          label={t('optimizer.addPhotos')}
          onPress={add}
          isBusy={isAdding}
        />
      )}
    </FieldGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 0.8, padding: spacing.xs },
  photo: { flex: 1, borderRadius: radius.inset, backgroundColor: colors.muted },
  number: { position: 'absolute', left: spacing.s, bottom: spacing.s },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
}));
