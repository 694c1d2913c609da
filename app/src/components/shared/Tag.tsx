import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type Tone, tones, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ink, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: useColors()[tint] }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <AppText variant="tag" color={ink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radius.pill, paddingHorizontal: 10, paddingVertical: 6, maxWidth: '100%' },
});
