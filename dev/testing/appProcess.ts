import type { ServiceContext } from '@/services/serviceContext';

export interface AppProcess {
  /** Once the process is killed, every database and file operation rejects without effect. */
  context: ServiceContext;
  isKilled(): boolean;
  kill(): void;
  /** Lets `operationCount` more database and file operations through, then kills the process. */
  killAfterOperations(operationCount: number): void;
}

/** One run of the app over storage that outlives it. */
export function startAppProcess(storage: ServiceContext): AppProcess {
  let remainingOperationCount = Infinity;
  const isKilled = () => remainingOperationCount < 0;

  function guardOperations<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_target, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function' || key === 'subscribeToChanges') return member;
        return async (...parameters: unknown[]) => {
          remainingOperationCount--;
          if (isKilled()) throw new Error(`${String(key)} was called after the app was killed`);
          return member.apply(target, parameters);
        };
      },
    });
  }

  return {
    context: {
      createId: storage.createId,
      database: guardOperations(storage.database),
      fileStore: guardOperations(storage.fileStore),
      reportError(error) {
        if (!isKilled()) storage.reportError(error);
      },
    },
    isKilled,
    kill: () => void (remainingOperationCount = -1),
    killAfterOperations: (operationCount) => void (remainingOperationCount = operationCount),
  };
}
