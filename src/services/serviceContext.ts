import type { Database } from '@/device/Database';
import type { Device } from '@/device/Device';

/** The first parameter of every service. */
export interface ServiceContext {
  device: Device;
  database: Database;
}
