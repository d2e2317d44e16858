import pack1 from '../../../test/formats/pack-1.json';
import { createFullPack } from '../../../test/packFixture';
import { packFileSchema, packSchema } from '../../schemas/pack';
import { upgradePack } from './packUpgrade';

const format1Pack = packFileSchema.parse(pack1);

test('an upgraded format 1 pack matches the current schema', () => {
  expect(packSchema.safeParse(upgradePack(format1Pack)).error).toBeUndefined();
});

test('an upgrade keeps every field of a format 1 pack', () => {
  expect(upgradePack(format1Pack)).toMatchObject(pack1);
});

test('questions with equal scenario texts get the same scenario ID', () => {
  const questions = ['Bäckerei', null, 'Werkstatt', 'Bäckerei'].map((scenario, index) => ({
    ...format1Pack.questions[0],
    id: `q${index}`,
    scenario,
  }));

  const pack = upgradePack({ ...format1Pack, questions });

  expect(pack.questions.map(({ scenarioId }) => scenarioId)).toEqual(['q0', null, 'q2', 'q0']);
});

test('a pack of the current format is not copied', () => {
  const pack = createFullPack();

  expect(upgradePack(pack)).toBe(pack);
});

test('an invalid pack of the current format does not pass as format 1', () => {
  const pack = { ...createFullPack(), lessons: [{ id: 'incomplete' }] };

  expect(packFileSchema.safeParse(pack).success).toBe(false);
});
