export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getFourCc(view: DataView, offset: number): string {
  return String.fromCharCode(
    view.getUint8(offset),
    view.getUint8(offset + 1),
    view.getUint8(offset + 2),
    view.getUint8(offset + 3),
  );
}

/** Exact up to 2^53. */
export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Exact within ±2^53. */
export function getInt64(view: DataView, offset: number): number {
  return view.getInt32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Version 1 of a full box widens its times and durations from 32 to 64 bits. */
export function isVersion1(payload: DataView): boolean {
  return payload.getUint8(0) === 1;
}

/** Tests one of the 24 flag bits of a full box. */
export function hasFlag(payload: DataView, flag: number): boolean {
  // eslint-disable-next-line no-bitwise
  return (payload.getUint32(0) & flag) !== 0;
}
