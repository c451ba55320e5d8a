import type { Page } from '@playwright/test';

/** Makes every file write fail until the next launch; by default, as on a full disk. */
export async function failFileWrites(page: Page, errorName = 'QuotaExceededError') {
  await page.evaluate((name) => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Injected by failFileWrites', name);
    };
  }, errorName);
}

/** Runs in the page, where SQLite is a worker: rejects each request that contains `sqlFragment`. */
export function failSqlStatements(sqlFragment: string) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (...parameters: unknown[]) {
    if (JSON.stringify(parameters[0]).includes(sqlFragment)) {
      throw new Error(`Injected failure of a statement with "${sqlFragment}"`);
    }
    Reflect.apply(postMessage, this, parameters);
  };
}

/** Empties the browser's stand-in for the phone's file storage. */
export async function deleteStoredFiles(page: Page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('kerbline-files');
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          transaction.objectStore('files').clear();
          transaction.oncomplete = resolve;
        };
      }),
  );
}

/** Completes `readCount` file reads; later ones stay pending until the next launch. */
export async function suspendFileReads(page: Page, readCount: number) {
  await page.evaluate((remainingCount) => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (query) {
      return remainingCount-- > 0 ? get.call(this, query) : ({} as IDBRequest);
    };
  }, readCount);
}
