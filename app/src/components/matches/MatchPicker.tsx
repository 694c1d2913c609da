import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMatches, usePickedMatch } from '../../hooks/useMatches';
import { radius, spacing, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Divider } from '../shared/Divider';
import { Icon } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';
import { Touchable } from '../shared/Touchable';
import { Unloaded } from '../shared/Unloaded';

const AVATAR_SIZE = 36;

function MatchSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const matches = useMatches();
  const [picked, pick] = usePickedMatch();

  const closeThen = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const choices = [{ id: null, alias: t('matches.nobody'), platform: null }, ...(matches.items ?? [])];

  return (
    <Sheet isFlush title={t('matches.pickTitle')} onClose={onClose}>
      <ListRow
        leading={<Avatar size={AVATAR_SIZE} icon="plus" fill="accentFill" />}
        title={t('matches.add')}
        titleColor="accent"
        onPress={closeThen(() => navigate('MatchEditor', { pick: true }))}
      />
      <ListRow
        leading={<Avatar size={AVATAR_SIZE} icon="users" fill="accentFill" />}
        title={t('matches.manage')}
        titleColor="accent"
        onPress={closeThen(() => navigate('Matches'))}
      />
      <Divider />
      <View role="radiogroup" aria-label={t('matches.title')}>
        {choices.map(({ id, alias, platform }) => {
          const isPicked = id === (picked?.id ?? null);
          return (
            <ListRow
              key={id}
              role="radio"
              aria-checked={isPicked}
              leading={
                <Avatar size={AVATAR_SIZE} {...(id ? { name: alias } : { icon: 'user', fill: 'outline' })} />
              }
              title={alias}
              detail={platform}
              trailing={isPicked && <Icon name="check" color="accent" />}
              onPress={closeThen(() => pick(id))}
            />
          );
        })}
      </View>
      {!matches.items && <Unloaded error={matches.error} onRetry={matches.refresh} />}
    </Sheet>
  );
}

/** Shows who the chat is with, and opens the sheet that changes it. */
export function MatchPicker(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [picked] = usePickedMatch();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={picked && t('matches.picked', { alias: picked.alias })}
        onPress={() => setOpen(true)}
        style={styles.pill}
      >
        {picked ? (
          <Avatar size={28} name={picked.alias} />
        ) : (
          <Icon name="users" size={18} color="secondary" />
        )}
        <AppText variant="strong" color={picked ? 'text' : 'secondary'} numberOfLines={1}>
          {picked?.alias ?? t('matches.pick')}
        </AppText>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      {isOpen && <MatchSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
