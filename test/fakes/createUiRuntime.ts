import { createContext, runInContext } from 'node:vm';

interface Worklet {
  name: string;
  __initData: { code: string };
  __closure?: unknown[];
}

const isWorklet = (value: unknown): value is Worklet =>
  typeof value === 'function' && '__initData' in value;

/**
 * Imitates a phone's UI runtime, which the browser does not have. A worklet runs from the source
 * text that Babel extracted, with copies of what it captured, and without the app's globals.
 * `hostValues` maps each value that native code provides to its counterpart in that runtime.
 */
export function createUiRuntime(hostValues: ReadonlyMap<unknown, unknown>) {
  const context = createContext({ setTimeout, clearTimeout });

  function copyWorklet({ name, __initData, __closure = [] }: Worklet): unknown {
    if (__closure.includes(undefined)) {
      throw new Error(`Worklet ${name} captures a value that is defined below it`);
    }
    return runInContext(__initData.code, context).bind({ __closure: __closure.map(copyValue) });
  }

  function copyValue(value: unknown): unknown {
    if (hostValues.has(value)) return hostValues.get(value);
    if (isWorklet(value)) return copyWorklet(value);
    if (typeof value === 'function') {
      const throwOnCall = () => {
        throw new Error(`${value.name} is not a worklet, and was called on the UI runtime`);
      };
      return Object.assign(throwOnCall, { remoteFunction: value });
    }
    if (Array.isArray(value)) return value.map(copyValue);
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyValue(item)]));
  }

  return { copyValue: copyValue as <Value>(value: Value) => Value };
}

/** The UI runtime's `scheduleOnRN`. Arguments are copied, so they cannot hold a function. */
export function callRemoteFunction(
  { remoteFunction }: { remoteFunction(...args: unknown[]): void },
  ...args: unknown[]
): void {
  remoteFunction(...structuredClone(args));
}
