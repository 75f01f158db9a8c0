import type { AppRuntime } from '@/context/runtime';
import type { Storage } from '@/storage/storage';

import { createDemoFamily, type DemoVariant } from './demoFamily';

async function storeDemoFamily(storage: Storage, variant: DemoVariant): Promise<Storage> {
  await storage.runTransaction(async (repositories) => {
    if ((await repositories.members.list()).length > 0) return;
    const { members, readings, reminders } = createDemoFamily(variant, Date.now());
    for (const member of members) await repositories.members.save(member);
    await repositories.readings.save(readings);
    await repositories.reminders.save(reminders);
  });
  return storage;
}

/** Returns `runtime` with a log that receives the demo family at start if it is empty. */
export function withDemoFamily(runtime: AppRuntime, variant: DemoVariant): AppRuntime {
  const storagePromise = runtime.getStorage().then((storage) => storeDemoFamily(storage, variant));
  return { ...runtime, getStorage: () => storagePromise };
}
