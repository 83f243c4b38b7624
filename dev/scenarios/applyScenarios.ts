import type { Device } from '@/device/Device';
import type { Scenario } from './scenario';

/** Each `*Scenarios.ts` file of this directory exports `scenarios`, keyed by name. */
const SCENARIOS: Record<string, Scenario> = Object.assign(
  {},
  ...Object.values(
    import.meta.glob<Record<string, Scenario>>('./*Scenarios.ts', {
      eager: true,
      import: 'scenarios',
    }),
  ),
);

/** Applies the scenarios that the `fake` query parameters name, in order. */
export async function applyScenarios(baseDevice: Device, names: string[]): Promise<Device> {
  let device = baseDevice;
  for (const name of names) {
    if (!(name in SCENARIOS)) {
      throw new Error(`Unknown fake=${name}; expected one of ${Object.keys(SCENARIOS).join(', ')}`);
    }
    device = { ...device, ...(await SCENARIOS[name](device)) };
  }
  return device;
}
