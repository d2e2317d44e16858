import { getContentAccess, isSimulationAvailable } from './contentAccess';

test.each([
  { isUnlocked: false, tier: 'FREE', version: 2, expected: 'locked' },
  { isUnlocked: true, tier: 'FREE', version: 2, expected: 'downloadNeeded' },
  { isUnlocked: true, tier: 'FULL', version: 1, expected: 'updateNeeded' },
  { isUnlocked: true, tier: 'FULL', version: 2, expected: 'complete' },
  { isUnlocked: true, tier: 'FULL', version: 3, expected: 'complete' },
])(
  '$tier pack $version with isUnlocked $isUnlocked and bundled version 2 is $expected',
  ({ isUnlocked, expected, ...activePack }) => {
    expect(getContentAccess({ isUnlocked, activePack, bundledVersion: 2 })).toBe(expected);
  },
);

test.each([
  ['locked', ['SHORT']],
  ['downloadNeeded', ['SHORT']],
  ['updateNeeded', ['STANDARD', 'SHORT', 'FREE']],
  ['complete', ['STANDARD', 'SHORT', 'FREE']],
])('the access %s offers the simulations %j', (access, expectedKinds) => {
  const kinds = ['STANDARD', 'SHORT', 'FREE'].filter((kind) => isSimulationAvailable(kind, access));
  expect(kinds).toEqual(expectedKinds);
});
