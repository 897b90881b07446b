export const KIB = 1024;
export const MIB = 1024 * KIB;

function unitFor(bytes: number) {
  if (bytes >= MIB) {
    return {size: MIB, label: 'MiB'};
  }
  return bytes >= KIB ? {size: KIB, label: 'KiB'} : {size: 1, label: 'B'};
}

function roundForDisplay(value: number): number {
  return Number(value.toFixed(value >= 100 ? 0 : 1));
}

export function formatBytes(bytes: number): string {
  const unit = unitFor(bytes);
  return `${roundForDisplay(bytes / unit.size)} ${unit.label}`;
}

/** Both figures in the total's unit, as in "198 / 320 MiB". */
export function formatBytesOf(done: number, total: number): string {
  const doneInUnits = roundForDisplay(done / unitFor(total).size);
  return `${doneInUnits} / ${formatBytes(total)}`;
}

/** Rounded down, so that 100 means everything. */
export function percentOf(done: number, total: number): number {
  return Math.floor((done * 100) / total);
}

export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
