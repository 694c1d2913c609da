import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/shared/AppText';
import { Avatar } from '../../components/shared/Avatar';
import { Divider } from '../../components/shared/Divider';
import { Icon } from '../../components/shared/Icon';
import { ListRow } from '../../components/shared/ListRow';
import { Tag } from '../../components/shared/Tag';
import { Unloaded } from '../../components/shared/Unloaded';
import { usePersonas } from '../../hooks/usePractice';
import { sizes, spacing } from '../../theme';
import type { StartChat } from './hooks/useStartChat';

export function PersonaRows({ isLocked, start, canStart }: StartChat): ReactNode {
  const { t } = useTranslation();
  const { items, error, refresh } = usePersonas();
  if (!items) return <Unloaded error={error} onRetry={refresh} />;
  return (
    <>
      <AppText color="secondary" style={{ paddingHorizontal: spacing.l }}>
        {t('practice.personasHint')}
      </AppText>
      {items.map((persona, index) => (
        <Fragment key={persona.id}>
          {index > 0 && <Divider inset={sizes.rowTextInset} />}
          <ListRow
            leading={<Avatar name={persona.name} />}
            title={t('practice.nameAndAge', { name: persona.name, age: persona.age })}
            detail={persona.temperament}
            trailing={
              isLocked(persona) ? (
                <Tag icon="lock" label={t('practice.locked')} />
              ) : (
                <Icon name="chevron-right" color="secondary" />
              )
            }
            disabled={!canStart}
            onPress={() => start(persona)}
          />
        </Fragment>
      ))}
    </>
  );
}
