import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useGpxSelection } from '@/hooks/useGpxSelection';
import { formatCount, type NumberFormatter } from '@/lib/format/numberFormatter';
import type { GpxPreview, GpxSelection } from '@/services/gpx/types';
import { GpxTrackRow } from './GpxTrackRow';
import { GpxVehicleChooser } from './GpxVehicleChooser';
import { ImportFooter, NothingNewNotice } from './ImportPreview';

const ROLE_OPTIONS = [
  { value: 'ride', label: 'Past rides' },
  { value: 'route', label: 'Routes to follow' },
] as const;

/** Returns "2 rides", "1 route" or "2 rides and 1 route"; empty if nothing is selected. */
export function formatSelectionCounts(formatter: NumberFormatter, selection: GpxSelection): string {
  return Object.entries({ ride: selection.rideTracks.length, route: selection.routeTracks.length })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(formatter, count, noun))
    .join(' and ');
}

interface GpxTrackChooserProps {
  preview: GpxPreview;
  onImport(selection: GpxSelection): void;
}

/** The preview of a GPX import: which tracks to import, as what, and on which vehicle. */
export function GpxTrackChooser({ preview, onImport }: GpxTrackChooserProps): ReactElement {
  const formatter = useFormatter();
  const controls = useGpxSelection(preview.tracks);
  const { choices, selection, vehicles } = controls;
  const hasNewTracks = choices.some(({ isDuplicate }) => !isDuplicate);
  const hasNewRides = choices.some(({ ride, isDuplicate }) => ride !== null && !isDuplicate);
  const isVehicleMissing = selection.rideTracks.length > 0 && selection.vehicleId === null;

  const header = (
    <View style={styles.header}>
      {preview.tracks.some(({ ride }) => ride !== null) && (
        <Section title="Import as">
          <SegmentedControl
            label="Import as"
            options={ROLE_OPTIONS}
            value={controls.timedTrackRole}
            onChange={controls.setTimedTrackRole}
          />
        </Section>
      )}
      {hasNewRides && vehicles && (
        <GpxVehicleChooser
          vehicles={vehicles}
          selection={selection}
          onSelect={controls.selectVehicle}
        />
      )}
      {preview.refusedFiles.length > 0 && (
        <Notice
          icon="file-alert-outline"
          title={formatCount(formatter, preview.refusedFiles.length, 'unsupported file')}
          message={preview.refusedFiles
            .map(({ fileName, message }) => `${fileName}: ${message}`)
            .join('\n')}
        />
      )}
      {hasNewTracks ? (
        <AppText variant="label" role="heading" style={styles.listTitle}>
          Choose what to import
        </AppText>
      ) : (
        <NothingNewNotice />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={choices}
        keyExtractor={({ track }) => track.key}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <GpxTrackRow choice={item} onToggle={() => controls.toggleTrack(item.track.key)} />
        )}
      />
      <ImportFooter
        subject={formatSelectionCounts(formatter, selection)}
        hasNothingNew={!hasNewTracks}
        isDisabled={isVehicleMissing}
        onImport={() => onImport(selection)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  listTitle: { paddingTop: spacing.xs },
});
