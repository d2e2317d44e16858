import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

interface RingCardProps {
  /** A `ProgressRing`. */
  ring: ReactNode;
  /** Shown beside the ring. */
  headline: ReactNode;
  children?: ReactNode;
}

/** The leading card of Home, the set summary and the simulation result. */
export function RingCard({ ring, headline, children }: RingCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        {ring}
        <Column isFlexible style={styles.headline}>
          {headline}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  headline: { alignItems: 'flex-start', gap: 2 },
});
