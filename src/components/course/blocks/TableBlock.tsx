import { useContext, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { SPACING, TINT_ALPHA, TYPOGRAPHY } from '../../../constants/theme';
import { createStylesHook, useColors } from '../../../hooks/useTheme';
import { Card, ListCard } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { HyphenatorContext, Text } from '../../ui/Text';
import { LinkedText } from '../LinkedText';
import type { BlockProps } from './blockProps';
import { calculateColumnWidths } from './tableLayout';
import { useBlockWidth } from './useBlockWidth';

const COLUMN_GAP = 10;

/** One section per row, in which each cell stands under its column's header. */
function TableList({ block: { columns, rows }, color }: BlockProps<'table'>): ReactNode {
  const styles = useStyles();
  return (
    <ListCard>
      {rows.map((cells, rowIndex) => (
        <Column key={rowIndex} gap="sm" style={styles.listRow}>
          {cells.map((cell, index) => (
            <Column key={index}>
              {columns[index] !== '' && (
                <Text
                  variant="caption"
                  color={index === 0 ? color : 'textHint'}
                  accessibilityLanguage="de"
                >
                  {columns[index]}
                </Text>
              )}
              <LinkedText richText={cell} variant={index === 0 ? 'bodyStrong' : 'body'} />
            </Column>
          ))}
        </Column>
      ))}
    </ListCard>
  );
}

export function TableBlock({ block, color }: BlockProps<'table'>): ReactNode {
  const { columns, rows } = block;
  const styles = useStyles();
  const backgroundColor = `${useColors()[color]}${TINT_ALPHA}`;
  const hyphenateText = useContext(HyphenatorContext);
  const { width, fontScale } = useBlockWidth(SPACING.md);
  const columnWidths = calculateColumnWidths(
    columns.map((header, index) =>
      [header, ...rows.map((cells) => cells[index]?.text ?? '')].map(hyphenateText),
    ),
    (width - COLUMN_GAP * (columns.length - 1)) / (TYPOGRAPHY.small.fontSize * fontScale),
  );
  if (!columnWidths) return <TableList block={block} color={color} />;

  const getCellStyle = (index: number): ViewStyle => ({ flex: columnWidths[index] });
  return (
    <Card role="table" style={styles.table}>
      <View role="row" style={[styles.row, { backgroundColor }]}>
        {columns.map((header, index) => (
          <Text
            key={index}
            role={header === '' ? 'cell' : 'columnheader'}
            variant="smallStrong"
            color={color}
            accessibilityLanguage="de"
            style={getCellStyle(index)}
          >
            {header}
          </Text>
        ))}
      </View>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} role="row" style={[styles.row, styles.bodyRow]}>
          {cells.map((cell, index) => (
            <LinkedText
              key={index}
              role="cell"
              // A phone's screen reader does not relate a cell to its header.
              aria-label={columns[index] ? `${columns[index]}: ${cell.text}` : cell.text}
              richText={cell}
              variant="small"
              color={columns[index] === '' ? 'textSubdued' : 'text'}
              style={getCellStyle(index)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: COLUMN_GAP, padding: SPACING.md },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  listRow: { paddingVertical: SPACING.md },
}));
