import type { MediaImporter, PickResult } from '@/device/MediaImporter';

export class FakeMediaImporter implements MediaImporter {
  constructor(public result: PickResult = { status: 'cancelled' }) {}

  async pickMedia(): Promise<PickResult> {
    return this.result;
  }

  async removeTemporaryCopies(): Promise<void> {}
}
