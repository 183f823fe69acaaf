const base = require('./jest.config');

/** The checks in tests/real need the official boundaries, so they stay out of `npm test`. */
module.exports = {
  ...base,
  projects: base.projects.map((project) => ({
    ...project,
    testMatch: project.testMatch.map((pattern) => pattern.replace('/tests/', '/tests/real/')),
    testPathIgnorePatterns: [],
  })),
};
