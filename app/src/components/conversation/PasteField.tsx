import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePaste } from '../../hooks/useClipboard';
import type { ScreenshotImport } from '../../hooks/useScreenshotImport';
import { spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { FormField } from '../shared/FormField';
import { IconButton } from '../shared/IconButton';
import { Row } from '../shared/Layout';
import { Notice } from '../shared/Notice';
import { ScoreBar } from '../shared/ScoreBar';

interface Props {
  label: string;
  placeholder: string;
  lines: number;
  limit?: number;
  error: string | undefined;
  value: string;
  onChange: (text: string) => void;
  /** For text that comes from the Paste button. */
  onPaste: (text: string) => void;
  screenshots: ScreenshotImport;
  screenshotsLabel: string;
}

/** The three ways in for a match's words: typed, pasted, or read from screenshots. */
export function PasteField({ onPaste, screenshots, screenshotsLabel, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const paste = usePaste(onPaste);
  const { start, progress, problem } = screenshots;
  // The recognised text is about to take the place of anything typed meanwhile.
  const isReading = progress !== null;
  return (
    <>
      <FormField {...field} readOnly={isReading} autoCorrect={false} autoCapitalize="none">
        <Divider />
        <Row spreads gap="xxs" style={styles.actions}>
          <Row wraps fills gap="xxs">
            <Button
              isSmall
              kind="plain"
              icon="clipboard"
              label={t('clipboard.paste')}
              onPress={paste}
              disabled={isReading}
            />
            <Button
              isSmall
              kind="plain"
              icon="image"
              label={screenshotsLabel}
              onPress={start}
              disabled={isReading}
            />
          </Row>
          {field.value !== '' && (
            <IconButton
              icon="x-circle"
              size={18}
              color="secondary"
              label={t('common.clear')}
              onPress={() => field.onChange('')}
            />
          )}
        </Row>
      </FormField>
      {progress && (
        <Card role="status">
          <AppText variant="strong">
            {t('screenshots.reading', { done: progress.done, count: progress.total })}
          </AppText>
          <ScoreBar
            value={Math.round((100 * (progress.done + 0.2)) / (progress.total + 0.2))}
            label={t('common.loading')}
          />
          <AppText variant="caption" color="secondary">
            {t('screenshots.private')}
          </AppText>
        </Card>
      )}
      {problem && <Notice tone="error" icon="image" text={problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: -spacing.s, marginRight: -spacing.m, marginTop: spacing.xs },
});
