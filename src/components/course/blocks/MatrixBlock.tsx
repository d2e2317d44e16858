import { chunk } from 'es-toolkit/array/chunk';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TINT_ALPHA, type ColorName } from '../../../constants/theme';
import { useColors } from '../../../hooks/useTheme';
import { Column, Divider, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { LinkedText } from '../LinkedText';
import type { BlockProps } from './blockProps';
import { DiagramCard } from './DiagramCard';
import { DiagramList } from './DiagramList';
import { useBlockWidth } from './useBlockWidth';

/** The width that two cells need at normal text size. */
const MIN_GRID_WIDTH = 240;
const OUTER_CORNERS = [
  { borderTopLeftRadius: RADIUS.hero },
  { borderTopRightRadius: RADIUS.hero },
  { borderBottomLeftRadius: RADIUS.hero },
  { borderBottomRightRadius: RADIUS.hero },
];

/** A small grid that shows an item's position. */
function QuadrantMarker({ index, color }: { index: number; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.marker}>
      {OUTER_CORNERS.map((_, quadrantIndex) => (
        <View
          key={quadrantIndex}
          style={[
            styles.quadrant,
            { backgroundColor: colors[quadrantIndex === index ? color : 'border'] },
          ]}
        />
      ))}
    </View>
  );
}

function AxisLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text aria-hidden variant="caption" color="textSubdued" isCentered>
      {children}
    </Text>
  );
}

export function MatrixBlock({ block, color }: BlockProps<'matrix'>): ReactNode {
  const { title, columns, rows } = block;
  const colors = useColors();
  const { width, fontScale } = useBlockWidth(SPACING.lg);
  const cells = block.items.map((item, index) => {
    const axes = [rows?.[Math.floor(index / 2)], columns?.[index % 2]].filter(Boolean).join(', ');
    const labelWithAxes = axes === '' ? item.label : `${item.label} (${axes})`;
    return { ...item, labelWithAxes, corner: OUTER_CORNERS[index] };
  });

  if (width / fontScale < MIN_GRID_WIDTH) {
    return (
      <DiagramCard title={title}>
        <DiagramList
          items={cells.map(({ labelWithAxes, text }) => ({ label: labelWithAxes, text }))}
          color={color}
          renderMarker={(index) => <QuadrantMarker index={index} color={color} />}
        />
      </DiagramCard>
    );
  }

  const backgroundColor = `${colors[color]}${TINT_ALPHA}`;
  return (
    <DiagramCard title={title}>
      <Column gap="xs">
        {columns && (
          <View style={styles.row}>
            {columns.map((column) => (
              <View
                key={column}
                style={[styles.columnLabel, { backgroundColor: colors.surfaceRaised }]}
              >
                <AxisLabel>{column}</AxisLabel>
              </View>
            ))}
          </View>
        )}
        {chunk(cells, 2).map((rowCells, rowIndex) => (
          <Fragment key={rowIndex}>
            {rows && (
              <Row style={styles.rowLabel}>
                <Column isFlexible>
                  <Divider />
                </Column>
                <AxisLabel>{rows[rowIndex]}</AxisLabel>
                <Column isFlexible>
                  <Divider />
                </Column>
              </Row>
            )}
            <View style={styles.row}>
              {rowCells.map(({ label, labelWithAxes, text, corner }) => (
                // One element per cell, because VoiceOver would read across both cells by line.
                <View
                  key={label}
                  accessible
                  role="group"
                  aria-label={`${labelWithAxes}: ${text.text}`}
                  accessibilityLanguage="de"
                  style={[styles.cell, !rows && corner, { backgroundColor }]}
                >
                  <Text variant="bodyStrong" color={color}>
                    {label}
                  </Text>
                  <LinkedText richText={text} variant="small" />
                </View>
              ))}
            </View>
          </Fragment>
        ))}
      </Column>
    </DiagramCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  columnLabel: { flex: 1, padding: SPACING.sm, borderRadius: RADIUS.mark },
  rowLabel: { paddingVertical: SPACING.xs },
  cell: {
    flex: 1,
    minHeight: 112,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.mark,
  },
  marker: { width: 23, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  quadrant: { width: 10, height: 10, borderRadius: 3 },
});
