/** The composition root. The screens and the background task share one `Application`. */
import type { Adapters } from './adapters';
import { createBaseServices, type BaseServices } from './base-services';

export interface Application extends BaseServices {
  /** Stops every timer, watch and connection. */
  dispose(): void;
}

/** Resolves once the stored state is loaded and the services run. Awaits no network request. */
export async function createApplication(adapters: Adapters): Promise<Application> {
  const disposers: (() => void)[] = [];
  const base = await createBaseServices(adapters, (disposer) => disposers.push(disposer));

  return { ...base, dispose: () => disposers.forEach((disposer) => disposer()) };
}
