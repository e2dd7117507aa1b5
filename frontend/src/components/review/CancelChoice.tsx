import type { ReactElement } from 'react';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

interface CancelChoiceProps {
  label: string;
  isChosen: boolean;
  onToggle: () => void;
}

export function CancelChoice({
  label,
  isChosen,
  onToggle,
}: CancelChoiceProps): ReactElement {
  return (
    <Row>
      <Chip
        role="checkbox"
        icon={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
        label={label}
        selected={isChosen}
        onPress={onToggle}
      />
    </Row>
  );
}
