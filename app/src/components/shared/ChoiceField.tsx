import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chip } from './Chip';
import { FieldError } from './FieldError';
import { Row } from './Layout';

interface Props<Choice> {
  label: string;
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
  value: Choice | null;
  onChange: (choice: Choice) => void;
  error?: string;
}

export function ChoiceField<Choice extends string>(props: Props<Choice>): ReactNode {
  const { label, choices, labelOf, value, onChange, error } = props;
  return (
    <Card>
      <AppText variant="label">{label}</AppText>
      <Row wraps role="radiogroup" aria-label={label}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={labelOf(choice)}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Row>
      <FieldError error={error} />
    </Card>
  );
}
