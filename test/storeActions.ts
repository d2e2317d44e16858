import { createPracticeItems } from '../src/domain/practice/practice';
import { serializePack } from '../scripts/content/pack/serializePack';
import type { SimulationRequest } from '../src/domain/simulation/simulationDraw';
import type { Pack } from '../src/schemas/pack';
import type { Question } from '../src/schemas/question';
import { getPackFileName } from '../src/services/packInstaller';
import { DEVICE_VALUES } from '../src/storage/deviceValues';
import { openAppStores, type AppStores, type LaunchOptions } from '../src/store/appStores';
import { createWrongAnswer } from './answers';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createFullPack } from './packFixture';

/** Opens the stores and verifies the pack, as the app does. */
export async function launchStores(services = createFakeServices(), options?: LaunchOptions) {
  const stores = await openAppStores(services, options);
  await stores.content.verifyInstalledPack();
  return { services, ...stores };
}

/** Simulates a kill after the queued writes, and the next launch. */
export async function restartStores(app: AppStores & { services: FakeServices }) {
  await app.flushWrites();
  return launchStores(app.services);
}

/** Puts the device in the state after a purchase and the download of `pack`. */
export async function createUnlockedServices(
  pack: Pack = createFullPack(),
  services = createFakeServices(),
) {
  const bytes = new TextEncoder().encode(serializePack(pack));
  const timestamp = services.clock.getDate().toISOString();
  const metadata = {
    version: pack.version,
    questionCount: pack.questions.length,
    byteSize: bytes.length,
    checksum: await services.cryptography.calculateSha256(bytes),
  };
  await services.packFileStorage.appendBytes(getPackFileName(metadata), bytes);
  const installedPack = { ...metadata, tier: 'FULL', downloadedAt: timestamp };
  const entitlement = {
    fullUnlocked: true,
    orderId: 'ORDER-1',
    restoreCode: 'ABCD-EFGH',
    verifiedAt: timestamp,
  };
  services.keyValueStorage.values.set(
    DEVICE_VALUES.installedPack.key,
    JSON.stringify(installedPack),
  );
  services.keyValueStorage.values.set(DEVICE_VALUES.entitlement.key, JSON.stringify(entitlement));
  return services;
}

/** Answers `questions` as one practice set. */
export async function practiseQuestions(
  stores: AppStores,
  questions: Question[],
  isCorrect = true,
) {
  const setId = stores.practice.startSet(createPracticeItems(questions));
  for (const question of questions) {
    await stores.practice.checkAnswer(
      setId,
      question,
      isCorrect ? question.correct : createWrongAnswer(question),
    );
    stores.practice.advanceSet(setId);
  }
  await stores.flushWrites();
}

export function getOpenTasks(stores: AppStores) {
  const { questionsById } = stores.content.getState().catalog;
  return stores.progress.getState().openSimulation!.questionIds.map((id) => questionsById.get(id)!);
}

/** Starts a simulation and answers its first `correctCount` tasks correctly. */
export function startAnsweredSimulation(
  stores: AppStores,
  correctCount: number,
  request: SimulationRequest = { kind: 'SHORT' },
) {
  stores.simulation.startSimulation(request);
  for (const task of getOpenTasks(stores).slice(0, correctCount)) {
    stores.simulation.setAnswer(task.id, task.correct);
  }
  return stores.progress.getState().openSimulation!;
}
