import type { Device } from '@/device/Device';

/** Returns the parts of `device` that a state which a browser cannot produce needs replaced. */
export type Scenario = (device: Device) => Partial<Device> | Promise<Partial<Device>>;
