import { router } from 'expo-router';

export function openVehicleDetail(id: string): void {
  router.push({ pathname: '/vehicle/[id]', params: { id } });
}

export function openVehicleForm(id: string): void {
  router.push({ pathname: '/vehicle/[id]/edit', params: { id } });
}

/** Closes every screen above the tabs. */
export function returnToVehicles(): void {
  router.dismissTo('/vehicles');
}
