import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Services } from '@/services/Services';

import type { AppRuntime } from './runtime';

const RuntimeContext = createContext<AppRuntime | null>(null);

export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime needs a RuntimeProvider above it');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
