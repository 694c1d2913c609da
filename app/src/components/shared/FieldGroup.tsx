import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Layout';

/** A card of controls that answer one question. */
export function FieldGroup({
  label,
  hint,
  children,
}: PropsWithChildren<{ label: string; hint: string }>): ReactNode {
  return (
    <Card>
      <Column gap="xxs">
        <AppText variant="label">{label}</AppText>
        <AppText color="secondary">{hint}</AppText>
      </Column>
      {children}
    </Card>
  );
}
