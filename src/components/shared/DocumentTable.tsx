import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeProvider';
import { useHasLargeText } from '@/hooks/useDevice';
import { EMPTY_CELL, type Table, type TableRow } from '@/lib/document/model';
import { formatRowText } from '@/lib/document/text';
import { spacing } from '@/theme';

import { Column, Icon, Row, Text, type TintedIcon } from './ui';

interface DocumentTableProps extends Table {
  /** A phone is too narrow for the column names, so icons head the columns, with a legend. */
  columnIcons: readonly TintedIcon[];
}

function GridRow({ row, columns }: { row: TableRow; columns: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${row.label}: ${formatRowText(row, columns)}`}
      style={styles.row}
    >
      <Text preset="caption" style={styles.label}>
        {row.label}
      </Text>
      <View style={styles.cells}>
        {('text' in row ? [row.text] : row.cells).map((cell, index) => {
          const isMuted = 'text' in row || cell === '0' || cell === EMPTY_CELL;
          return (
            <Text
              key={index}
              preset={isMuted ? 'caption' : 'smallBold'}
              color={isMuted ? 'textMuted' : 'text'}
              isCentered
              style={index === columns.length - 1 ? styles.lastCell : styles.cell}
            >
              {cell}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

export function DocumentTable({
  columns,
  rows,
  columnIcons,
}: DocumentTableProps): ReactElement | ReactElement[] {
  const styles = useStyles();
  if (useHasLargeText()) {
    return rows.map((row) => (
      <Column key={row.label} accessible>
        <Text preset="label">{row.label}</Text>
        <Text preset="small" color="textMuted">
          {formatRowText(row, columns)}
        </Text>
      </Column>
    ));
  }

  return (
    <View>
      <Row aria-hidden wraps style={styles.legend}>
        {columnIcons.map(({ name, tone }, index) => (
          <Row key={name} gap="xs">
            <Icon name={name} color={tone} size={16} />
            <Text preset="caption" color="textMuted">
              {columns[index]}
            </Text>
          </Row>
        ))}
      </Row>
      <View style={styles.row}>
        <View style={styles.label} />
        <View style={styles.cells}>
          {columnIcons.map(({ name, tone }, index) => (
            <View key={name} style={index === columns.length - 1 ? styles.lastCell : styles.cell}>
              <Icon name={name} color={tone} size={20} />
            </View>
          ))}
        </View>
      </View>
      {rows.map((row) => (
        <GridRow key={row.label} row={row} columns={columns} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { columnGap: spacing.md, rowGap: 2, marginBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { width: '32%' },
  cells: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  // The last column holds a word, and the others a number.
  lastCell: { flex: 2.2, alignItems: 'center' },
}));
