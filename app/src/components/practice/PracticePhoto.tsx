import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../shared/Layout';
import { SampleLabel } from '../shared/SampleLabel';
import { Sheet } from '../shared/Sheet';
import { StoredPhoto } from '../shared/StoredPhoto';
import { Tag } from '../shared/Tag';

interface Props {
  path: string;
  name: string;
  sample: boolean;
}

export function PracticePhoto({ path, name, sample }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('practice.photoOf', { name });
  return (
    <Column gap="xs">
      <StoredPhoto path={path} label={label} style={styles.small} onPress={() => setOpen(true)} />
      <Row wraps gap="xs">
        <Tag tone="accent" icon="cpu" label={t('practice.aiGenerated')} />
        {sample && <SampleLabel />}
      </Row>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <StoredPhoto path={path} label={label} style={styles.large} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  small: { width: 220, height: 220 },
  large: { width: '100%', aspectRatio: 1 },
});
