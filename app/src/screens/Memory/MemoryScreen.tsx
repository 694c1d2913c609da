import type { CoachMemory } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../components/navigation/StackHeader';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Divider } from '../../components/shared/Divider';
import { EmptyState } from '../../components/shared/EmptyState';
import { IconButton } from '../../components/shared/IconButton';
import { ItemList } from '../../components/shared/ItemList';
import { Column, Row } from '../../components/shared/Layout';
import { Screen } from '../../components/shared/Screen';
import { useMemory } from '../../hooks/useCoach';
import { spacing } from '../../theme';
import { FactSheet } from './FactSheet';
import { useForget } from './hooks/useForget';

export default function MemoryScreen(): ReactNode {
  const { t } = useTranslation();
  const memory = useMemory();
  const { forgetOne, forgetAll } = useForget();
  const [editing, setEditing] = useState<{ fact?: CoachMemory } | null>(null);
  const add = (): void => setEditing({});

  const renderFact = (item: CoachMemory): ReactNode => (
    <>
      <Row style={styles.row}>
        <Column fills>
          <AppText variant="label">{item.fact}</AppText>
          <AppText variant="caption" color="secondary">
            {t(`memory.sources.${item.source}`)}
          </AppText>
        </Column>
        <IconButton
          icon="edit-2"
          size={18}
          color="secondary"
          label={t('memory.editOne', { fact: item.fact })}
          onPress={() => setEditing({ fact: item })}
        />
        <IconButton
          icon="trash-2"
          size={18}
          color="secondary"
          label={t('memory.deleteOne', { fact: item.fact })}
          onPress={() => forgetOne(item)}
        />
      </Row>
      <Divider inset={spacing.l} />
    </>
  );
  const header = (
    <StackHeader title={t('memory.title')}>
      <IconButton icon="plus" size={24} label={t('memory.add')} onPress={add} />
    </StackHeader>
  );
  const intro = (
    <Row spreads style={styles.intro}>
      <AppText variant="caption" color="secondary">
        {t('memory.intro')}
      </AppText>
      <Button isSmall kind="plain" label={t('memory.clearAll')} onPress={forgetAll} />
    </Row>
  );
  const empty = (
    <EmptyState icon="book-open" title={t('memory.emptyTitle')} text={t('memory.emptyText')}>
      <Button label={t('memory.addFirst')} onPress={add} />
    </EmptyState>
  );

  return (
    <Screen isList header={header}>
      <ItemList
        list={memory}
        renderItem={renderFact}
        empty={empty}
        header={memory.items?.length ? intro : null}
      />
      {editing && <FactSheet fact={editing.fact} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: spacing.s, paddingLeft: spacing.l },
  row: { gap: 0, paddingVertical: spacing.m, paddingLeft: spacing.l, paddingRight: spacing.xs },
});
