import { Fragment, type ReactElement } from 'react';
import { Divider, ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScreenContent } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCount, joinMeasurement } from '@/lib/format/numberFormatter';
import type { VehicleWithTotals } from '@/lib/models';
import { VehicleCard } from './VehicleCard';
import { openVehicleDetail } from './vehicleRoutes';
import { VEHICLE_TYPE_DISPLAY } from './vehicleTypes';

function ArchivedVehicleRow({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  const formatter = useFormatter();
  const odometerText = joinMeasurement(formatter.formatOdometer(vehicle.totalOdometerM));
  return (
    <ListRow
      title={vehicle.name}
      description={`${odometerText} · ${formatCount(formatter, vehicle.rideCount, 'ride')}`}
      leading={<Icon name={VEHICLE_TYPE_DISPLAY[vehicle.type].icon} color="onSurfaceVariant" />}
      trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
      onPress={() => openVehicleDetail(vehicle.id)}
    />
  );
}

export function VehicleList({ vehicles }: { vehicles: VehicleWithTotals[] }): ReactElement {
  const activeVehicles = vehicles.filter(({ archived }) => !archived);
  const archivedVehicles = vehicles.filter(({ archived }) => archived);
  return (
    <ScreenContent>
      {activeVehicles.length === 0 && (
        <Notice
          icon="garage-variant"
          tone="neutral"
          title="No vehicle in use"
          message="Add a vehicle or restore an archived one to record rides."
        />
      )}
      {activeVehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
      {archivedVehicles.length > 0 && (
        <Section title="Archived">
          <ListCard>
            {archivedVehicles.map((vehicle, index) => (
              <Fragment key={vehicle.id}>
                {index > 0 && <Divider />}
                <ArchivedVehicleRow vehicle={vehicle} />
              </Fragment>
            ))}
          </ListCard>
        </Section>
      )}
    </ScreenContent>
  );
}
