import type { Settings } from '../src/schemas/settings';
import type { ProgressData } from '../src/storage/progressData';
import { createFakeServices } from './fakeServices';
import { openTab, pressControl, renderApp } from './renderApp';
import { createUnlockedServices } from './storeActions';

interface RenderOptions {
  tier?: 'FREE' | 'FULL';
  settings?: Partial<Settings>;
}

/** Renders the app with `data` as its progress, and opens the practical exam's hub. */
export async function renderPracticalExam(
  data: Partial<ProgressData> = {},
  { tier = 'FULL', settings = {} }: RenderOptions = {},
) {
  const services = tier === 'FULL' ? await createUnlockedServices() : createFakeServices();
  await renderApp(services, (stores) => {
    stores.settings.updateSettings(settings);
    return stores.progress.importProgress(data);
  });
  await openTab('Learn');
  await pressControl('Practical');
  return services;
}
