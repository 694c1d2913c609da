import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalysisResult } from '../../components/analysis/AnalysisResult';
import { MissingItem } from '../../components/navigation/MissingItem';
import { StackHeader } from '../../components/navigation/StackHeader';
import { GenerationResult } from '../../components/replies/GenerationResult';
import { AppText } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/IconButton';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useHistory } from '../../hooks/useHistory';
import { useMatch } from '../../hooks/useMatches';
import { formatDateTime } from '../../i18n/dates';
import type { RootStackParamList } from '../../types/navigation';

export default function HistoryEntryScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'HistoryEntry'>): ReactNode {
  const { t } = useTranslation();
  const history = useHistory();
  const entry = history.items?.find(({ id }) => id === route.params.id);
  const alias = useMatch(entry?.matchId)?.alias;
  const { askToDelete } = useDeleteEntry(navigation.goBack);

  if (!entry) return <MissingItem title={t('history.title')} list={history} />;
  const header = (
    <StackHeader title={alias ?? t(`history.${entry.kind}`)}>
      <IconButton icon="trash-2" label={t('history.delete')} onPress={() => askToDelete(entry.id)} />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        <AppText variant="caption" color="secondary" isCentred>
          {formatDateTime(entry.createdAt)}
        </AppText>
        {entry.kind === 'generation' ? (
          <GenerationResult input={entry.input} replies={entry} />
        ) : (
          <AnalysisResult analysis={entry} />
        )}
      </ScrollBody>
    </Screen>
  );
}
