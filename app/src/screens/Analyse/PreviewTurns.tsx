import type { Turn } from '@reply-coach/core';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bubble } from '../../components/conversation/Bubble';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { IconButton } from '../../components/shared/IconButton';
import { Column, Row } from '../../components/shared/Layout';
import { Touchable } from '../../components/shared/Touchable';
import { styles } from './Analyse.styles';
import type { Corrections } from './hooks/useCorrections';
import { TurnSheet } from './TurnSheet';

const SHOWN_AT_FIRST = 20;
const SHOWN_PER_TAP = 100;

interface RowProps {
  turn: Turn;
  index: number;
  onFlip: (index: number) => void;
  onEdit: (index: number) => void;
}

const TurnRow = memo(function TurnRow({
  turn: { speaker, text },
  index,
  onFlip,
  onEdit,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const said = t(`conversation.said.${speaker}`, { text });
  return (
    <View style={[styles.turn, speaker === 'me' && styles.myTurn]}>
      <Touchable
        testID={`turn-${speaker}`}
        aria-label={t('analyse.flip', { said })}
        onPress={() => onFlip(index)}
        style={styles.bubble}
      >
        <Bubble isPlaced speaker={speaker} text={text} />
      </Touchable>
      <IconButton
        icon="edit-2"
        size={16}
        color="secondary"
        label={t('analyse.editTurn', { number: index + 1 })}
        onPress={() => onEdit(index)}
      />
    </View>
  );
});

interface Props {
  turns: Turn[];
  corrections: Corrections;
  canSwap: boolean;
}

/** The chat as it was read, newest part first in sight, with every message open to correction. */
export function PreviewTurns({ turns, corrections, canSwap }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const hidden = Math.max(0, turns.length - shown);
  const edited = editedIndex === null ? undefined : turns[editedIndex];

  return (
    <Column gap="s">
      <Row spreads>
        <Column fills>
          <AppText variant="heading" level={2}>
            {t('analyse.found', { count: turns.length })}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('analyse.tapToFlip')}
          </AppText>
        </Column>
        {canSwap && (
          <Button
            isSmall
            kind="plain"
            icon="repeat"
            label={t('analyse.swap')}
            onPress={corrections.swapAll}
          />
        )}
      </Row>
      {hidden > 0 && (
        <Button
          isSmall
          kind="plain"
          label={t('analyse.showEarlier')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
      {turns.slice(hidden).map((turn, offset) => (
        <TurnRow
          key={hidden + offset}
          turn={turn}
          index={hidden + offset}
          onFlip={corrections.flip}
          onEdit={setEditedIndex}
        />
      ))}
      {editedIndex !== null && edited && (
        <TurnSheet
          text={edited.text}
          onSave={(text) => corrections.reword(editedIndex, text)}
          onRemove={() => corrections.remove(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}
