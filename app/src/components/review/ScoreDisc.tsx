import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useColors } from '../../theme';
import { AppText } from '../shared/AppText';
import { bandOf } from './scoreBand';

export function ScoreDisc({ score, size = 52 }: { score: number; size?: number }): ReactNode {
  const { ink, tint } = tones[bandOf(score).tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: useColors()[tint] }]}>
      <AppText
        variant="heading"
        color={ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
