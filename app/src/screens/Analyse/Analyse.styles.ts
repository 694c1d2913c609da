import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  turn: { flexDirection: 'row', alignItems: 'center' },
  myTurn: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, maxWidth: '85%' },
});
