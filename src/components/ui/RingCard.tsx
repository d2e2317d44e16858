import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { Card } from './Card';
import { Row } from './Layout';
import { RowContent } from './RowContent';

interface RingCardProps {
  /** A `ProgressRing`. */
  ring: ReactNode;
  /** Shown beside the ring. */
  headline: ReactNode;
  children?: ReactNode;
}

/** The leading card of a summary or a result. */
export function RingCard({ ring, headline, children }: RingCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <RowContent leading={ring} style={styles.headline}>
          {headline}
        </RowContent>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  headline: { alignItems: 'flex-start', gap: 2 },
});
