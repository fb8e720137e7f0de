import { type Remote, wrap } from 'comlink';

interface WorkerClient<Api> {
  api: Remote<Api>;
  /** Rejects when the script fails to load or throws. A call to `api` would then never settle. */
  failure: Promise<never>;
  terminateWorker: () => void;
}

/** Starts an entry of desktop/workers, as bundled by scripts/desktop/buildWorkers.ts. */
export function startWorker<Api>(name: 'argon2Worker' | 'storageWorker'): WorkerClient<Api> {
  const worker = new Worker(`/workers/${name}.js`, { type: 'module' });
  return {
    api: wrap<Api>(worker),
    failure: new Promise((_, reject) =>
      worker.addEventListener('error', () => reject(new Error(`Worker ${name} failed`))),
    ),
    terminateWorker: () => worker.terminate(),
  };
}
