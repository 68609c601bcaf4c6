import type { KeyValueStorage } from '../../src/storage/keyValueStorage';

/** Android's cursor window. A larger row can be written and then not read. */
export const MAX_READ_BYTES = 2 * 1024 * 1024;
/** `RCTInlineValueThreshold` in RNCAsyncStorage.mm. */
const IOS_INLINE_LENGTH = 1024;

/**
 * 'crash' stops the process before the step, so every later step fails too.
 * 'reject' fails only that step, and 'rejectAfterEffect' fails it after it was stored.
 */
export type FaultKind = 'crash' | 'reject' | 'rejectAfterEffect';

/**
 * AsyncStorage 2.2.0 with the weaknesses of both phones at once. Each written key, removed key and
 * key listing is one step, so `multiSet` and `multiRemove` can stop after any key, as on iOS.
 */
export class PhoneStorage implements KeyValueStorage {
  stepCount = 0;
  capacityBytes = 256 * 1024 * 1024;
  private usedBytes = 0;
  private fault: { kind: FaultKind; stepIndex: number } | null = null;
  private failingReadKeys = new Set<string>();
  /** Keys that iOS dropped from its in-memory index after a failed file read. */
  private hiddenKeys = new Set<string>();

  constructor(readonly values = new Map<string, string>()) {
    values.forEach((value) => (this.usedBytes += Buffer.byteLength(value)));
  }

  /** Returns the storage that a new process finds. */
  restart() {
    return new PhoneStorage(new Map(this.values));
  }

  /** Schedules a fault `stepOffset` steps from now. */
  injectFault(kind: FaultKind, stepOffset = 0) {
    this.fault = { kind, stepIndex: this.stepCount + stepOffset };
  }

  clearFault() {
    this.fault = null;
  }

  /** The next read of `key` rejects, and later ones return null until a restart. */
  failNextRead(key: string) {
    this.failingReadKeys.add(key);
  }

  /** Leaves room for only `byteCount` more bytes. */
  limitFreeSpace(byteCount: number) {
    this.capacityBytes = this.usedBytes + byteCount;
  }

  listKeys(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  async getItem(key: string) {
    if (this.failingReadKeys.delete(key)) {
      this.hiddenKeys.add(key);
      throw new Error(`Failed to read the file of key ${key}`);
    }
    const value = this.hiddenKeys.has(key) ? undefined : this.values.get(key);
    if (value !== undefined && Buffer.byteLength(value) > MAX_READ_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow for key ${key}`);
    }
    return value ?? null;
  }

  async setItem(key: string, value: string) {
    await this.multiSet([[key, value]]);
  }

  async multiSet(pairs: [string, string][]) {
    if (pairs.length === 0) throw new Error('Expected a non-empty array of key-value pairs');
    for (const [key, value] of pairs) {
      const oldValue = this.values.get(key) ?? '';
      // iOS deletes the old file first, so a value that shrinks to inline size is briefly absent.
      if (oldValue.length > IOS_INLINE_LENGTH && value.length <= IOS_INLINE_LENGTH) {
        this.runStep(() => this.removeValue(key));
      }
      this.runStep(() => this.storeValue(key, value));
    }
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.runStep(() => this.removeValue(key)));
  }

  async getAllKeys() {
    this.runStep(() => undefined);
    return [...this.values.keys()].filter((key) => !this.hiddenKeys.has(key));
  }

  private storeValue(key: string, value: string) {
    const growth = Buffer.byteLength(value) - Buffer.byteLength(this.values.get(key) ?? '');
    if (this.usedBytes + growth > this.capacityBytes) throw new Error('database or disk is full');
    this.usedBytes += growth;
    this.values.set(key, value);
    this.hiddenKeys.delete(key);
  }

  private removeValue(key: string) {
    this.usedBytes -= Buffer.byteLength(this.values.get(key) ?? '');
    this.values.delete(key);
  }

  private runStep(effect: () => void) {
    const { fault } = this;
    const stepIndex = this.stepCount;
    this.stepCount += 1;
    const isFaulty =
      fault?.kind === 'crash' ? stepIndex >= fault.stepIndex : stepIndex === fault?.stepIndex;
    if (!isFaulty || fault?.kind === 'rejectAfterEffect') effect();
    if (isFaulty) throw new Error(`Injected ${fault?.kind} at step ${stepIndex}`);
  }
}
