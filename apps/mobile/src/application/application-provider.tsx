import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { Application } from './application';

const ApplicationContext = createContext<Application | null>(null);

interface ApplicationProviderProps {
  application: Application;
  children: ReactNode;
}

export function ApplicationProvider({
  application,
  children,
}: ApplicationProviderProps): ReactElement {
  return <ApplicationContext value={application}>{children}</ApplicationContext>;
}

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationProvider ancestor.');
  return application;
}
