import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchPicker } from '../matches/MatchPicker';
import { Button } from '../shared/Button';
import { Row } from '../shared/Layout';

/** The top row of Generate and Analyse. */
export const ReplyToolbar = memo(function ReplyToolbar(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row spreads>
      <MatchPicker />
      <Button
        isSmall
        kind="plain"
        icon="clock"
        label={t('history.title')}
        onPress={() => navigate('History')}
      />
    </Row>
  );
});
