import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { PointList } from './PointList';
import { RowContent } from './RowContent';
import { Text } from './Text';

interface PointSectionProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle: string;
  points: readonly string[];
  children?: ReactNode;
  /** Shown below the points. */
  footer?: ReactNode;
}

/** One titled card of a text page, such as Info or the privacy notice. */
export function PointSection({
  icon,
  color,
  title,
  subtitle,
  points,
  children,
  footer,
}: PointSectionProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <RowContent leading={<IconTile icon={icon} color={color} />}>
          <Text role="heading" variant="stem">
            {title}
          </Text>
          <Text variant="small" color="textSubdued">
            {subtitle}
          </Text>
        </RowContent>
      </Row>
      {children}
      <PointList points={points} color={color} />
      {footer}
    </Card>
  );
}
