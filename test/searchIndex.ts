import { createCatalog } from '../src/domain/content/catalog';
import { buildIndexInSteps } from '../src/domain/search/searchIndex';
import type { Pack } from '../src/schemas/pack';

export function buildSearchIndex(pack: Pack) {
  const steps = buildIndexInSteps(createCatalog(pack));
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
