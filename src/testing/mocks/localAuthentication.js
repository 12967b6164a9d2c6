const SecurityLevel = { NONE: 0, SECRET: 1 };

module.exports = {
  SecurityLevel,
  getEnrolledLevelAsync: jest.fn(async () => SecurityLevel.SECRET),
  authenticateAsync: jest.fn(async () => ({ success: true })),
};
