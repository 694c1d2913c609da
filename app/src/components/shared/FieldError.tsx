import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  if (!error) return null;
  return (
    <AppText role="alert" variant="caption" color="error">
      {error}
    </AppText>
  );
}
