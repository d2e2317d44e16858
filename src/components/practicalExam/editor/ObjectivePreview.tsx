import type { ReactNode } from 'react';

import { formatObjective } from '../../../domain/practicalExam/objective';
import type { Concept } from '../../../schemas/practicalExam';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function ObjectivePreview({
  title,
  objective,
}: {
  title: string;
  objective: Concept['objective'];
}): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Icon name="eye-outline" color="primaryText" size={16} />
          <Text variant="label" color="primaryText">
            {title}
          </Text>
        </Row>
        <Text>{formatObjective(objective)}</Text>
      </Column>
    </Card>
  );
}
