module.exports = {
  createWidget: jest.fn((name, layout) => {
    let timeline = [];
    return {
      name,
      layout,
      reload: jest.fn(),
      updateTimeline: jest.fn((entries) => void (timeline = entries)),
      updateSnapshot: jest.fn((props) => void (timeline = [{ date: new Date(), props }])),
      getTimeline: async () => timeline,
    };
  }),
  addUserInteractionListener: jest.fn(() => ({ remove() {} })),
};
