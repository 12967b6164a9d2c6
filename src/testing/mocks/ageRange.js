// A store that requires no age check, until a test gives it other answers.
module.exports = {
  isEligibleForAgeFeaturesAsync: jest.fn(async () => null),
  requestAgeSignalsAccessAsync: jest.fn(async () => null),
  requestAgeRangeAsync: jest.fn(async () => ({ lowerBound: 18, upperBound: null })),
};
