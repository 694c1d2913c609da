import { useNavigation } from '@react-navigation/native';
import type { HistoryEntry } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/shared/Avatar';
import { Divider } from '../../components/shared/Divider';
import { IconButton } from '../../components/shared/IconButton';
import { Column, Row } from '../../components/shared/Layout';
import { ListRow } from '../../components/shared/ListRow';
import { SwipeToDelete } from '../../components/shared/SwipeToDelete';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useMatch } from '../../hooks/useMatches';
import { formatAgo } from '../../i18n/dates';
import { sizes } from '../../theme';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { deleteNow, askToDelete } = useDeleteEntry();
  const alias = useMatch(entry.matchId)?.alias;
  // A browser ends a drag with a click, which must not open the entry.
  const [isSwiped, setSwiped] = useState(false);
  const { id } = entry;

  const look =
    entry.kind === 'generation'
      ? ({
          icon: 'message-circle',
          fill: 'accentFill',
          title: t('history.generation'),
          detail: entry.input,
        } as const)
      : ({
          icon: 'activity',
          fill: 'blueFill',
          title: t('history.analysis'),
          detail: `${t(`analysis.moves.${entry.nextMove}`)} · ${entry.transcript.at(-1)?.text}`,
        } as const);

  return (
    <>
      <SwipeToDelete onDelete={() => deleteNow(id)} onSwiped={setSwiped}>
        <Row style={{ gap: 0 }} testID="history-row">
          <Column fills>
            <ListRow
              leading={<Avatar icon={look.icon} fill={look.fill} />}
              title={alias ?? look.title}
              aside={formatAgo(entry.createdAt)}
              detail={look.detail}
              onPress={() => isSwiped || navigate('HistoryEntry', { id })}
            />
          </Column>
          <IconButton
            icon="trash-2"
            size={18}
            color="secondary"
            label={t('history.delete')}
            onPress={() => askToDelete(id)}
          />
        </Row>
      </SwipeToDelete>
      <Divider inset={sizes.rowTextInset} />
    </>
  );
}
