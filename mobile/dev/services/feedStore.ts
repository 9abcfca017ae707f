/** Feed files in the browser's cache storage, opened with SQLite compiled to WebAssembly. */
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';

import { formatHex } from '@/core/hex';
import type { FeedStore } from '@/services/feedStore';

const sqlite = initSqlJs({
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to name an asset
  locateFile: () => Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri,
});
const cache = caches.open('dimgo-feeds');

async function readFile(fileName: string): Promise<ArrayBuffer> {
  const response = await (await cache).match(`/${fileName}`);
  if (!response) {
    throw new Error(`no feed file is named ${fileName}`);
  }
  return response.arrayBuffer();
}

async function writeFile(fileName: string, content: ArrayBuffer): Promise<void> {
  await (await cache).put(`/${fileName}`, new Response(content));
}

export const browserFeedStore: FeedStore = {
  async listFileNames() {
    const requests = await (await cache).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async download(url, fileName, onProgress) {
    const response = await fetch(url);
    if (!response.ok || !response.body) {
      throw new Error(`GET ${url} answered with status ${response.status}`);
    }
    let byteCount = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        onProgress(byteCount);
        controller.enqueue(chunk);
      },
    });
    await writeFile(fileName, await new Response(response.body.pipeThrough(counter)).arrayBuffer());
  },

  async computeSha256(fileName) {
    return formatHex(await crypto.subtle.digest('SHA-256', await readFile(fileName)));
  },

  async openDatabase(fileName) {
    const { Database } = await sqlite;
    const database = new Database(new Uint8Array(await readFile(fileName)));
    return {
      async getAllAsync<Row>(sql: string) {
        const statement = database.prepare(sql);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      },
      closeAsync: async () => database.close(),
    };
  },

  async rename(fileName, newFileName) {
    await writeFile(newFileName, await readFile(fileName));
    await this.remove(fileName);
  },

  async remove(fileName) {
    await (await cache).delete(`/${fileName}`);
  },

  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
