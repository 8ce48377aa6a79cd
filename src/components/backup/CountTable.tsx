import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Divider, ListCard } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { figureSizes, iconSizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import {
  type Collection,
  COLLECTIONS,
  RECORD_NAMES,
  type RecordCounts,
  REQUIRED_COLLECTIONS,
} from '@/lib/backup/backupFormat';

const ICONS: Record<Collection, IconName> = {
  vehicles: 'garage-variant',
  rides: 'history',
  trackPoints: 'map-marker-path',
  fuelEntries: 'gas-station-outline',
  routes: 'navigation-variant-outline',
  maintenanceTasks: 'wrench-outline',
  maintenanceRecords: 'clipboard-check-outline',
};

/** A column is as wide as its longest count, in tabular digits, or as its title. */
const DIGIT_WIDTH = figureSizes.small / 2;
const MIN_COLUMN_WIDTH = 64;
/** Row names share their line with figures, which do not scale. */
const MAX_NAME_SCALE = 1.3;

function getRowName(collection: Collection): string {
  const name = RECORD_NAMES[collection];
  return `${name[0].toUpperCase()}${name.slice(1)}s`;
}

interface CountTableProps {
  /** The first column is the main one; the others are muted. */
  columns: { title: string; counts: RecordCounts }[];
}

/** The number of records of each type. An optional type shows only if it has any. */
export function CountTable({ columns }: CountTableProps): ReactElement {
  const { formatNumber } = useFormatter();
  const collections = COLLECTIONS.filter(
    (key) => REQUIRED_COLLECTIONS.includes(key) || columns.some(({ counts }) => counts[key] > 0),
  );
  const cellStyles = columns.map(({ counts }) => {
    const digitCount = formatNumber(Math.max(...Object.values(counts))).length;
    return [
      styles.cell,
      { minWidth: Math.max(MIN_COLUMN_WIDTH, digitCount * DIGIT_WIDTH + spacing.sm) },
    ];
  });

  function describeRow(collection: Collection): string {
    const cells = columns.map(
      ({ title, counts }) => `${formatNumber(counts[collection])} ${title.toLowerCase()}`,
    );
    return `${getRowName(collection)}: ${cells.join(', ')}`;
  }

  return (
    <ListCard>
      <Row aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({ title }, index) => (
          <AppText key={title} variant="label" maxFontSizeMultiplier={1} style={cellStyles[index]}>
            {title}
          </AppText>
        ))}
      </Row>
      {collections.map((collection) => (
        <Fragment key={collection}>
          <Divider />
          <Row accessible role="group" aria-label={describeRow(collection)} style={styles.row}>
            <Icon name={ICONS[collection]} size={iconSizes.small} color="onSurfaceVariant" />
            <Fill>
              <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_NAME_SCALE}>
                {getRowName(collection)}
              </AppText>
            </Fill>
            {columns.map(({ title, counts }, index) => (
              <AppText
                key={title}
                variant="smallFigure"
                maxFontSizeMultiplier={1}
                color={index === 0 && counts[collection] > 0 ? 'onSurface' : 'onSurfaceVariant'}
                style={cellStyles[index]}
              >
                {formatNumber(counts[collection])}
              </AppText>
            ))}
          </Row>
        </Fragment>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, gap: spacing.sm },
  header: { justifyContent: 'flex-end' },
  cell: { textAlign: 'right' },
});
