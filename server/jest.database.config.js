if (!process.env.DATABASE_URL) {
  throw new Error('DATABASE_URL is not set. It must name a PostgreSQL role with CREATEDB.');
}

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/server'],
  testEnvironment: 'node',
  testMatch: ['**/*.database.test.ts'],
  testTimeout: 60_000,
};
